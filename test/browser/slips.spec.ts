// What hands do by accident, and a browser's own ways of moving and typing.
import { diaryOf, record } from '@/test/support/diaries';
import { expect, test } from './app';

async function doubleTap({ page }, locator, fromRight) {
  await page.waitForTimeout(400);
  const { x, y, width, height } = await locator.boundingBox();
  for (const pause of [120, 400]) {
    await page.mouse.click(x + width - (fromRight ?? width / 2), y + Math.min(20, height / 2));
    await page.waitForTimeout(pause);
  }
}

/** The toolbar's Back. Playwright's own would wait for a navigation that the app holds up. */
async function pressBack({ page }) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test.beforeEach(({ app }) => app.open({ diary: diaryOf([1, 2, 3].map(() => record({ name: 'Latte' }))) }));

test('a double tap on what opens the entry or closes a sheet presses no key', async ({ app }) => {
  await doubleTap(app, app.button('Same again: Latte'));
  await expect(app.field('Amount')).toHaveValue('₩4,500');
  await app.tap('More');
  await doubleTap(app, app.button('Done'));
  await expect(app.field('Amount')).toHaveValue('₩4,500');
});

test('a double tap on Save makes one record, and does not reach Undo', async ({ app }) => {
  await app.tap('Same again: Latte');
  await doubleTap(app, app.button('Save'), 28);
  await expect(app.rows()).toHaveCount(4);
  expect(await app.storedRecords()).toHaveLength(4);
});

test('a double tap in Recap rates one record', async ({ app }) => {
  await app.tap(app.tab('Recap'));
  await expect(app.card('Latte')).toBeVisible();
  await doubleTap(app, app.button('Satisfied'));
  await expect(app.text('2 records left')).toBeVisible();
});

test('digits typed after a click go to the amount, and Enter saves', async ({ app, page }) => {
  await app.tap('Add record');
  await expect(app.field('Amount')).toBeFocused();
  await page.keyboard.type('45');
  await app.tap(app.tag('meal'));
  await page.keyboard.type('07\n');
  await expect(app.button('meal, ₩4,507')).toBeVisible();
});

test('the browser’s Back closes a sheet first, and asks before a changed edit is left', async ({ app }) => {
  await app.tap(app.rows().first());
  await app.tap('More');
  await pressBack(app);
  await expect(app.field('My share')).toBeHidden();

  await app.keys('9');
  await pressBack(app);
  await app.tap('Keep editing');
  await expect(app.field('Amount')).toHaveValue('₩9');
  await pressBack(app);
  await app.tap('Discard');
  await app.entryClosed();
  await expect(app.day('2027-01-06')).toContainText('₩13,500');
});
