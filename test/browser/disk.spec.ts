import { buildSync } from 'esbuild';
import { putFiles } from '@/dev/browserDisk';
import { DISK_CASES } from '@/test/contracts/disk';
import { App, expect, test } from './app';

const contents = `
  import { disk } from './lib/device/disk.web';
  import { DISK_CASES } from './test/contracts/disk';
  globalThis.runDiskCase = (index) => DISK_CASES[index].run(disk);`;

DISK_CASES.forEach(({ name, expected }, index) => {
  test(`the browser’s disk ${name}`, async ({ page }) => {
    const [script] = buildSync({
      stdin: { contents, resolveDir: process.cwd() },
      bundle: true,
      write: false,
    }).outputFiles;
    await putFiles(page, new Map());
    await page.addScriptTag({ content: script.text });
    expect(await page.evaluate((at) => globalThis.runDiskCase(at), index)).toEqual(expected);
  });
});

test('a second tab cannot overwrite the first, and takes over when that is closed', async ({
  app,
  page,
  context,
}) => {
  await app.open();
  const second = new App(await context.newPage());
  await second.open();
  await expect(second.text('Spendroll is open in another tab')).toBeVisible();
  await expect(second.button('Add record')).toBeHidden();

  await page.bringToFront();
  await app.addRecord({ amount: '100' });
  await page.close();
  await second.addRecord({ amount: '200' });
  expect(await second.storedRecords()).toHaveLength(2);
});
