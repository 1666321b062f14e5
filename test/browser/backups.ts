import { readFile } from 'node:fs/promises';
import { App, expect } from './app';

/** Taps a row in Settings, and gives the download in the form that a file chooser takes. */
export async function download(app, row) {
  await app.tap(app.tab('Settings'));
  const started = app.page.waitForEvent('download');
  await app.tap(row);
  const file = await started;
  return {
    name: file.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await file.path()),
  };
}

export async function createBackup(app) {
  const file = await download(app, 'Create full backup file');
  await expect(app.text('Backup file created')).toBeVisible();
  await app.tap('Done');
  return file;
}

export async function chooseBackup(app, file) {
  await app.tap(app.tab('Settings'));
  await app.choose('Restore from backup file', file);
}

/** Ends on Settings. */
export async function restoreBackup(app, file) {
  await chooseBackup(app, file);
  await app.tap('Replace');
  await expect(app.page.getByRole('status').filter({ hasText: /^Restored/ })).toBeVisible();
}

/** Runs `walk` on the app as after a reinstall: open, in a browser profile of its own. */
export async function inNewProfile(browser, walk) {
  const context = await browser.newContext();
  const errors = [];
  context.on('weberror', (error) => errors.push(error.error().message));
  const app = new App(await context.newPage());
  await app.open();
  await walk(app);
  await context.close();
  expect(errors).toEqual([]);
}
