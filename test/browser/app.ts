import { test as base, expect } from '@playwright/test';
import { putDiary } from '@/dev/browserDisk';
import { NOW } from '@/test/support/clock';
import { startsWith } from '@/test/support/names';

export { expect };

/** Drives the app in a page as a user would, and counts the gestures, digits aside. */
export class App {
  gestures = 0;

  constructor(page) {
    this.page = page;
  }

  /** Opens the app at `now`, on a diary and its files if given. The clock runs on from there. */
  async open({ diary, files, path = '/', now = NOW } = {}) {
    await this.page.clock.setSystemTime(new Date(now));
    if (diary) await putDiary(this.page, diary, files);
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** The last button of that name, which is the one in a dialog if there are two. */
  button = (name) => this.page.getByRole('button', { name: startsWith(name) }).last();
  tab = (name) => this.page.getByRole('tab', { name });
  choice = (name) => this.page.getByRole('radio', { name, exact: true });
  card = (name) => this.page.getByRole('group', { name: startsWith(name) });
  tag = (name) => this.page.getByRole('checkbox', { name, exact: true });
  field = (name) => this.page.getByRole('textbox', { name, exact: true });
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true });
  rows = () => this.page.getByTestId('record-row').filter({ visible: true });
  day = (day) => this.page.getByTestId(`day-${day}`).filter({ visible: true });

  async tap(target, options) {
    this.gestures++;
    await (typeof target === 'string' ? this.button(target) : target).click(options);
  }

  hold = (name) => this.tap(name, { delay: 1200 });

  async keys(digits) {
    for (const digit of digits) await this.button(digit === '.' ? 'Decimal mark' : digit).click();
  }

  /** Taps a control that opens the camera or a file chooser, and answers it. */
  async choose(target, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(target);
    await (await chooser).setFiles(files);
  }

  async chooseCurrency(code) {
    await this.tap('Currency');
    await this.field('Search').fill(code);
    await this.tap(code);
  }

  async save() {
    await this.tap('Save');
    await this.entryClosed();
  }

  /** The address follows the screen a moment later, and a reload before that would open the entry again. */
  async entryClosed() {
    await expect(this.button('Save')).toBeHidden();
    await expect(this.page).not.toHaveURL(/\/(entry|record)/);
  }

  async addRecord({ amount, tags = ['café'], name, photo }) {
    await this.tap('Add record');
    if (photo) await this.choose('Camera', photo);
    await this.keys(amount);
    for (const tag of tags) await this.tap(this.tag(tag));
    if (name) await this.field('Name').fill(name);
    await this.save();
  }

  async readFile(path) {
    const dataUrl = await this.page.evaluate(async (names) => {
      let folder = await navigator.storage.getDirectory();
      for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
      const reader = new FileReader();
      reader.readAsDataURL(await (await folder.getFileHandle(names.at(-1))).getFile());
      return new Promise((resolve, reject) => {
        reader.onload = () => resolve(reader.result);
        reader.onerror = () => reject(reader.error);
      });
    }, path.split('/'));
    return Buffer.from(dataUrl.split(',')[1], 'base64');
  }

  /** Reads a JSON file of the app's, which for an instant in each save has another name. */
  async readJson(path) {
    let content;
    await expect(async () => (content = JSON.parse(await this.readFile(path)))).toPass({ timeout: 10_000 });
    return content;
  }

  storedDiary = () => this.readJson('database.json');
  storedRecords = async () => (await this.storedDiary()).months.flatMap((month) => month.records);

  listFiles(name) {
    return this.page.evaluate(async (folder) => {
      const handle = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle(folder, { create: true });
      return (await Array.fromAsync(handle.keys())).sort();
    }, name);
  }
}

/** Waits until an image inside `locator` has been decoded and drawn. */
export async function expectPicture(locator) {
  const image = locator.locator('img').first();
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}

/** Every test gets a new browser profile, and fails on any error in the page. */
export const test = base.extend({
  async app({ page }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on(
      'console',
      (message) => message.type() === 'error' && errors.push(`${message.text()} ${message.location().url}`),
    );
    await provide(new App(page));
    expect(errors).toEqual([]);
  },
});
