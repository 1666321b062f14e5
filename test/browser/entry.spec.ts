import { diaryOf, record } from '@/test/support/diaries';
import { expect, expectPicture, test } from './app';
import { jpegFile } from './photos';

test('acceptance check 1: first record', async ({ app, page }) => {
  await app.open();
  await expect(app.text('No records yet')).toBeVisible();
  await app.addRecord({ amount: '4500' });
  expect(app.gestures).toBe(3);

  await page.reload();
  await expect(app.rows()).toHaveCount(1);
  await expect(app.button('café, ₩4,500')).toBeVisible();
  await expect(app.rows().locator('img')).toHaveCount(0);
  await expect(app.day('2027-01-07')).toContainText('₩4,500');
});

test('acceptance check 2: empty save blocked', async ({ app, page }) => {
  await app.open({ path: '/entry' });
  await app.tap('Save');
  const error = page.getByRole('alert').filter({ hasText: 'Enter an amount' });
  const [below, amount] = [await error.boundingBox(), await app.field('Amount').boundingBox()];
  expect(below.y).toBeCloseTo(amount.y + amount.height, -1);
  expect(await app.storedRecords()).toEqual([]);
});

test('acceptance check 12: currency decimals', async ({ app }) => {
  await app.open({ path: '/entry' });
  await app.chooseCurrency('NOK');
  await expect(app.button('Decimal mark')).toBeVisible();
  await app.chooseCurrency('VND');
  await expect(app.button('Decimal mark')).toBeHidden();
  await app.field('Amount').fill('45,5');
  await expect(app.text('VND has no decimals')).toBeVisible();

  await app.field('Amount').fill('45.000');
  await app.tap(app.tag('meal'));
  await app.save();
  expect(await app.storedRecords()).toMatchObject([{ amount: 45000, currency: 'VND' }]);
});

test('the amount is live on arrival, for a hardware keyboard and the keypad in turn', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('Add record');
  await expect(app.field('Amount')).toBeFocused();
  await page.keyboard.type('1,250');
  await expect(app.text('Read as ₩1,250')).toBeVisible();
  await app.keys('0');
  await expect(app.field('Amount')).toHaveValue('₩12,500');
  await app.field('Amount').press('End');
  await page.keyboard.type('0');
  await expect(app.text('Read as ₩125,000')).toBeVisible();
});

test('text pasted over a selected amount is read whole', async ({ app, page }) => {
  await app.open({ diary: diaryOf([record({ amount: 45 })]) });
  await app.tap('café');
  await app.field('Amount').press('ControlOrMeta+a');
  await page.keyboard.insertText('₩450');
  await expect(app.text('Read as ₩450')).toBeVisible();
});

test('a dialog’s field has the keyboard at once, and Escape closes the dialog', async ({ app, page }) => {
  await app.open({ path: '/entry' });
  await app.tap('Currency');
  await expect(app.field('Search')).toBeFocused();
  await page.keyboard.press('Escape');
  await app.tap('New tag for means');
  await expect(app.field('Tag name')).toBeFocused();
  await page.keyboard.type('Voucher\n');
  await expect(app.tag('Voucher')).toBeChecked();
  await expect(app.tag('Voucher')).toBeInViewport({ ratio: 0.95 });
});

test('a new purchase with a photo takes three gestures, and is there after a reload', async ({
  app,
  page,
}) => {
  await app.open();
  await app.choose('Take photo', await jpegFile());
  await app.keys('4500');
  await app.tap(app.tag('café'));
  await app.save();
  expect(app.gestures).toBe(3);
  await page.reload();
  await expectPicture(app.rows());

  await app.tap('café');
  await app.tap('Enlarge photo');
  await app.tap('Zoom in');
  expect((await page.getByRole('dialog').locator('img').boundingBox()).width).toBeGreaterThan(900);
});

test('a cut image gets a message, and the fields stay', async ({ app, page }) => {
  const file = await jpegFile();
  await app.open({ path: '/entry' });
  await app.keys('4500');
  await app.choose('Library', { ...file, buffer: file.buffer.subarray(0, file.buffer.length / 2) });
  await expect(page.getByRole('alert')).toContainText('could not be read');
  await expect(app.field('Amount')).toHaveValue('₩4,500');
  expect(await app.listFiles('photos')).toEqual([]);
});

test('a full disk says so and keeps the form filled', async ({ app, page, baseURL }) => {
  await app.open({ diary: diaryOf([record()]) });
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await app.tap('Add record');
  await app.keys('900');
  await app.tap(app.tag('meal'));
  await app.tap('Save');
  await expect(page.getByRole('alert')).toContainText('Not enough space');
  expect(await app.storedRecords()).toHaveLength(1);

  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await app.save();
  expect(await app.storedRecords()).toMatchObject([{ amount: 900 }, { amount: 4500 }]);
});

test('an unfinished entry survives a reload, with its photo', async ({ app, page }) => {
  await app.open();
  await app.choose('Take photo', await jpegFile());
  await app.keys('45');
  await expect
    .poll(async () => (await app.readJson('drafts.json')).drafts[0].values)
    .toMatchObject({ amount: { text: '45' }, photo: { source: 'camera' } });
  await page.goto('/');
  await app.tap('Add record');
  await app.tap('Resume unfinished entry');
  await expect(app.field('Amount')).toHaveValue('₩45');
  await expectPicture(app.button('Enlarge photo'));
});

test('chosen chips are in view, however far apart they are', async ({ app }) => {
  await app.open({ diary: diaryOf([record({ name: 'Cake', tagIds: ['meal', 'gifts', 'treat'] })]) });
  await app.tap('Cake');
  for (const name of ['meal', 'gifts', 'treat for myself'])
    await expect(app.tag(name)).toBeInViewport({ ratio: 0.95 });
});

test('at 390×844 photo, amount, tags and Save need no scrolling', async ({ app }) => {
  await app.open({ diary: diaryOf([record(), record()]), path: '/entry' });
  const parts = [
    app.button('Camera'),
    app.field('Amount'),
    app.tag('credit card'),
    app.field('Name'),
    app.button('Save'),
  ];
  for (const part of parts) await expect(part).toBeInViewport({ ratio: 1 });
});

test('at 360×640 every key, the amount and Save stay in reach, also with the memo focused', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open({ diary: diaryOf([record(), record()]), path: '/entry' });
  await page.addStyleTag({ content: '[dir="auto"] { zoom: 1.3 }' });
  await app.tap('Memo');
  for (const part of [app.field('Memo'), app.field('Amount'), app.button('Save')])
    await expect(part).toBeInViewport({ ratio: 0.95 });
  await app.tap('Keypad');
  for (const key of [...'0123456789', '000', 'Backspace', 'Save'])
    await expect(app.button(key)).toBeInViewport({ ratio: 1 });
});
