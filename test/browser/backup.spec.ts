import { parse } from 'csv-parse/sync';
import { demoDiary } from '@/dev/demo/demoDiary';
import { NOW } from '@/test/support/clock';
import { rezipped } from '@/test/support/zips';
import { expect, expectPicture, test } from './app';
import { chooseBackup, createBackup, download, inNewProfile, restoreBackup } from './backups';
import { jpegFile } from './photos';
import { cutOutFile, makePack, placeSticker } from './stickers';

test('acceptance check 10: records, photos and stickers come back after a reinstall', async ({
  app,
  browser,
}) => {
  const demo = await demoDiary({ records: 120, now: NOW });
  await app.open({ ...demo, path: '/stickers' });
  await makePack(app, 'Mine', [await cutOutFile()]);
  await app.open();
  await app.addRecord({ amount: '4500', name: 'Flat white', photo: await jpegFile() });
  await app.tap('Flat white');
  await placeSticker(app);
  await app.save();
  const diary = await app.storedDiary();
  const [placed] = diary.months[0].photos.at(-1).placements;
  expect([placed.x < 0.4, placed.scale > 1, placed.rotation > 20]).toEqual([true, true, true]);
  const backup = await createBackup(app);

  await inNewProfile(browser, async (fresh) => {
    await expect(fresh.text('No records yet')).toBeVisible();
    await restoreBackup(fresh, backup);
    expect(await fresh.listFiles('tmp')).toEqual([]);
    await fresh.tap(fresh.tab('Spending'));
    await expectPicture(fresh.button('Flat white'));

    await fresh.page.reload();
    await expectPicture(fresh.button('Flat white'));
    const areDrawn = () =>
      fresh
        .button('Flat white')
        .locator('img')
        .evaluateAll((all) => all.map((img) => img.naturalWidth > 0));
    await expect.poll(areDrawn).toEqual([true, true]);
    expect(await fresh.storedDiary()).toEqual(diary);
    for (const [path, bytes] of demo.files)
      expect((await fresh.readFile(path)).equals(bytes), path).toBe(true);
  });
});

test('acceptance check 11: a truncated backup shows an error and changes nothing', async ({ app, page }) => {
  await app.open(await demoDiary({ records: 30, now: NOW }));
  const backup = await createBackup(app);
  await app.tap(app.tab('Spending'));
  await app.addRecord({ amount: '700', name: 'Newer' });
  const stored = async () => [await app.storedDiary(), await app.listFiles('photos')];
  const before = await stored();

  await chooseBackup(app, { ...backup, buffer: backup.buffer.subarray(0, backup.buffer.length >> 1) });
  await expect(page.getByRole('alert')).toContainText('cut short');
  await app.tap('Close');
  await page.goto('/');
  await expect(app.button('Newer')).toBeVisible();
  expect(await stored()).toEqual(before);
});

test('“No records yet” restores a backup that was deflated inside a folder', async ({ app, browser }) => {
  await app.open(await demoDiary({ records: 30, now: NOW }));
  const backup = await createBackup(app);
  const buffer = rezipped(backup.buffer, (files) => ({ backup: files }));
  await inNewProfile(browser, async (fresh) => {
    await fresh.choose('Restore from backup file', { ...backup, buffer });
    await fresh.tap('Replace');
    await expect(fresh.text('Restored 30 records')).toBeVisible();
    expect(await fresh.storedDiary()).toEqual(await app.storedDiary());
  });
});

test('a photo that had gone missing is shown as soon as a restore brings it back', async ({ app, page }) => {
  await app.open();
  await app.addRecord({ amount: '4500', name: 'Latte', photo: await jpegFile() });
  const backup = await createBackup(app);
  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('photos', { recursive: true }),
  );
  await page.goto('/');
  await expect(app.rows().getByLabel('Missing image')).toBeVisible();
  await restoreBackup(app, backup);
  await app.tap(app.tab('Spending'));
  await expectPicture(app.button('Latte'));
});

test('both exports download what was typed', async ({ app }) => {
  await app.open();
  await app.addRecord({ amount: '4500', name: 'Apple, "사과"', tags: ['café', 'alone'] });
  const row = { name: 'Apple, "사과"', currency: 'KRW', purpose: 'café', context: 'alone' };
  const csv = await download(app, 'Export CSV');
  expect(csv.name).toMatch(/^spendroll-export-2027-01-07-\d{4}\.csv$/);
  expect(parse(csv.buffer, { bom: true, columns: true })).toMatchObject([{ ...row, amount: '4500' }]);
  expect(JSON.parse((await download(app, 'Export JSON')).buffer)).toMatchObject([{ ...row, amount: 4500 }]);
});
