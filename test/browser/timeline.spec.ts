import { demoDiary } from '@/dev/demo/demoDiary';
import { NOW } from '@/test/support/clock';
import { expect, test } from './app';

const scrollTop = (page) => page.getByTestId('timeline').evaluate((list) => list.scrollTop);

test.beforeEach(async ({ app, page }) => {
  await app.open(await demoDiary({ records: 1500, perDay: 3, now: NOW }));
  await expect
    .poll(() => page.getByTestId('timeline').evaluate((list) => ((list.scrollTop = 3000), list.scrollTop)))
    .toBe(3000);
});

test('the Timeline keeps its place through an edit', async ({ app, page }) => {
  // The element itself, since its index changes while rows above it are still being mounted.
  const rowInView = await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid="record-row"]')].find(
      (row) => Math.abs(row.getBoundingClientRect().top - 300) < 100,
    ),
  );
  await app.tap(rowInView);
  await app.keys('777');
  await app.save();
  await expect(app.rows().filter({ hasText: '777' })).toBeInViewport();
  expect(await scrollTop(page)).toBe(3000);
});

for (const day of ['2027-01-07', '2026-02-03', '2027-06-01']) {
  test(`a new record dated ${day} is shown where it landed`, async ({ app, page }) => {
    await app.tap('Add record');
    await app.keys('31415');
    await app.tap(app.tag('meal'));
    await app.tap('Date and time');
    await page.getByLabel('Date', { exact: true }).fill(day);
    await app.tap('Done');
    await app.save();
    await expect(app.rows().filter({ hasText: '₩31,415' })).toBeInViewport({ ratio: 1 });
  });
}
