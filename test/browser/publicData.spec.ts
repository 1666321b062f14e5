// Real photos and the ISO 4217 table. They are not ours, so they lie beside the project and not in it.
import { existsSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import { searchCurrencies } from '@/lib/basics/currencies';
import { expect, expectPicture, test } from './app';

const DATA = resolve(process.env.SPENDROLL_PUBLIC_DATA ?? '../shared/data');

test.describe(existsSync(DATA) ? 'public data' : `public data (skipped: there is no ${DATA})`, () => {
  test.skip(!existsSync(DATA));

  async function saveFromLibrary(app, path) {
    await app.tap('Add record');
    await app.choose('Library', join(DATA, path));
    await app.keys('1');
    await app.tap(app.tag('meal'));
    await app.save();
  }

  test('a camera photo survives a reload: shrunk, without its location, dated by its EXIF', async ({
    app,
    page,
  }) => {
    await app.open();
    await saveFromLibrary(app, 'camera-photos/HMD_Nokia_8.3_5G.jpg');
    await page.reload();
    await expectPicture(app.rows());

    const [{ records, photos }] = (await app.storedDiary()).months;
    expect(records[0].occurredAt).toBe('2022-08-14T14:12:31+03:00');
    for (const [file, side] of [
      [photos[0], 1600],
      [photos[0].thumbnail, 400],
    ]) {
      const { width, exif, xmp } = await sharp(await app.readFile(file.filePath)).metadata();
      expect({ width, exif, xmp }).toEqual({ width: side });
    }
  });

  test('photos of all eight EXIF orientations are stored upright', async ({ app }) => {
    const outline = (image) => sharp(image).resize(8, 12, { fit: 'fill' }).greyscale().raw().toBuffer();
    const upright = await outline(join(DATA, 'exif-orientation/Portrait_1.jpg'));
    await app.open();
    for (let turn = 1; turn <= 8; turn++) await saveFromLibrary(app, `exif-orientation/Portrait_${turn}.jpg`);

    const photos = (await app.storedDiary()).months.flatMap((month) => month.photos);
    expect(photos.map(({ width, height }) => [width, height])).toEqual(Array(8).fill([1067, 1600]));
    for (const { filePath } of photos) {
      const stored = await outline(await app.readFile(filePath));
      expect(Math.max(...[...stored].map((grey, index) => Math.abs(grey - upright[index])))).toBeLessThan(30);
    }
  });

  for (const name of ['no-date_Granny-Smith.jpg', 'pho-soup.webp']) {
    test(`${name}, which has no taken date, is dated by its file`, async ({ app }) => {
      await app.open();
      await saveFromLibrary(app, `camera-photos/${name}`);
      const [{ occurredAt }] = await app.storedRecords();
      expect(
        Math.abs(Date.parse(occurredAt) - statSync(join(DATA, 'camera-photos', name)).mtimeMs),
      ).toBeLessThan(1000);
    });
  }

  test('a HEIC photo, which a browser cannot decode, gets a message', async ({ app, page }) => {
    await app.open({ path: '/entry' });
    await app.choose('Library', join(DATA, 'camera-photos/iphone_13_pro_max.HEIC'));
    await expect(page.getByRole('alert')).toContainText('could not be read');
    await expect(app.button('Camera')).toBeVisible();
  });

  test('the currencies on offer are the current ones of ISO 4217, with their decimals', () => {
    const current = parse(readFileSync(join(DATA, 'iso4217/codes-all.csv')), { columns: true })
      .filter((row) => !row.WithdrawalDate && /^\d$/.test(row.MinorUnit))
      .map((row) => [row.AlphabeticCode, Number(row.MinorUnit)]);
    const offered = searchCurrencies('').map(({ code, decimals }) => [code, decimals]);
    expect(Object.fromEntries(offered)).toEqual(Object.fromEntries(current));
  });
});
