import { demoDiary } from '@/dev/demo/demoDiary';
import { NOW } from '@/test/support/clock';
import { diaryOf, record } from '@/test/support/diaries';
import { expect, expectPicture, test } from './app';

const threeRecords = () => ({ diary: diaryOf(['Bread', 'Taxi', 'Latte'].map((name) => record({ name }))) });
const ratings = async (app) => (await app.storedRecords()).map(({ rating }) => rating);
const scrollTo = (list, top) =>
  list.evaluate((element, to) => ((element.scrollTop = to), element.scrollTop), top);

function scrollToEnd(list, last) {
  return expect(async () => {
    await scrollTo(list, 1e7);
    await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass();
}

/** Draws a finger sideways from the middle of the screen. */
async function swipe(page, distance) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: 195, y: 350 });
  for (let step = 1; step <= 8; step++) await touch('touchMove', { x: 195 + (distance * step) / 8, y: 350 });
  await touch('touchEnd');
}

test('acceptance check 7: tab toggle', async ({ app, page }) => {
  await app.open(threeRecords());
  await app.tap(app.tab('Spending'));
  await expect(page.getByRole('heading', { name: 'Tags' })).toBeVisible();
  await expect(app.button('café, 3 records')).toBeVisible();
  await expect(app.rows()).toHaveCount(0);
  await app.tap(app.tab('Spending'));
  await expect(app.rows()).toHaveCount(3);
  await expect(app.button('café, 3 records')).toBeHidden();
});

test('acceptance check 8: recap', async ({ app }) => {
  await app.open(threeRecords());
  await app.tap(app.tab('Recap'));
  await expect(app.card('Latte')).toBeVisible();
  await app.tap('Satisfied');
  await expect(app.text('2 records left')).toBeVisible();
  await expect(app.text('Latte')).toHaveCount(0);
  await app.tap(app.tab('Spending'));
  await app.tap('Latte');
  await expect(app.tag('Satisfied')).toBeChecked();
});

test('acceptance check 9: custom tag', async ({ app, page }) => {
  await app.open();
  await app.addRecord({ amount: '4500' });
  await app.tap('Add record');
  await app.keys('5500');
  await app.tap(app.tag('meal'));
  await app.tap('New tag for context');
  await app.field('Tag name').fill('Trip');
  await app.tap('Add');
  await expect(app.tag('Trip')).toBeChecked();
  await app.save();
  await app.tap(app.tab('Dashboard'));
  await app.tap(app.choice('Context'));
  await expect(page.getByTestId('slice')).toHaveText(['Trip55%₩5,500', 'Untagged45%₩4,500']);
  await expect(page.getByTestId('donut').locator('path')).toHaveCount(2);
});

test('launch loads one script, and the gesture libraries come only when they are needed', async ({
  app,
  page,
}) => {
  const scripts = [];
  page.on('request', (request) => request.resourceType() === 'script' && scripts.push(request.url()));
  await app.open(threeRecords());
  expect(scripts).toEqual([expect.stringContaining('/entry-')]);
  await app.tap(app.tab('Recap'));
  await expect(app.card('Latte')).toBeVisible();
  expect(scripts.slice(1)).toEqual([expect.stringContaining('/gestures-')]);
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('the deck is swiped right and left', async ({ app, page }) => {
    await app.open({ ...threeRecords(), path: '/recap' });
    await expect(app.card('Latte')).toBeVisible();
    await swipe(page, 160);
    await expect(app.card('Taxi')).toBeVisible();
    await swipe(page, -160);
    await expect.poll(() => ratings(app)).toEqual(['satisfied', 'regretted', 'none']);
  });

  test('the viewer is swiped one record a page', async ({ app, page }) => {
    await app.open({ ...threeRecords(), path: '/album/cafe' });
    await app.tap('Latte');
    await expect(app.card('Latte')).toBeVisible();
    for (const [distance, name] of [
      [-160, 'Taxi'],
      [-160, 'Bread'],
      [-160, 'Bread'],
      [160, 'Taxi'],
    ]) {
      await swipe(page, distance);
      await expect(app.card(name)).toBeInViewport({ ratio: 1 });
    }
  });
});

test('a card whose rating cannot be written slides back', async ({ app, page }) => {
  await app.open({ ...(await demoDiary({ records: 20, now: NOW })), path: '/recap' });
  const card = page.getByRole('group');
  await card.hover();
  const before = await ratings(app);
  await page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () =>
      Promise.reject(new DOMException('', 'QuotaExceededError'));
  });
  await page.mouse.down();
  await page.mouse.move(380, 400, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('status')).toContainText('Not enough space');
  await expect(card).toBeInViewport({ ratio: 1 });
  expect(await ratings(app)).toEqual(before);
});

test('the Timeline keeps its place behind the albums and behind another tab', async ({ app, page }) => {
  await app.open(await demoDiary({ records: 500, now: NOW }));
  const timeline = page.getByTestId('timeline');
  await expect.poll(() => scrollTo(timeline, 3000)).toBe(3000);
  for (const name of ['Spending', 'Calendar']) {
    await app.tap(app.tab(name));
    await app.addRecord({ amount: '100' });
    await app.tap(app.tab('Spending'));
    await expect(app.rows().last()).toBeVisible();
    // The browser may add the height of the new row, to keep the same records in view.
    expect(Math.abs((await timeline.evaluate((list) => list.scrollTop)) - 3000)).toBeLessThan(200);
  }
});

test('a large album mounts only what is near the screen, down to its last record', async ({ app, page }) => {
  await app.open({ ...(await demoDiary({ records: 5000, now: NOW })), path: '/album/cafe' });
  const tiles = page.getByTestId('record-tile');
  await expectPicture(tiles.first());
  await scrollToEnd(page.getByTestId('album-grid'), tiles.last());
  expect(await tiles.count()).toBeLessThan(100);

  await app.tap(tiles.last());
  await expect(app.text(/^(\d,\d{3}) of \1$/)).toBeVisible();
  const groups = page.getByRole('group', { name: /₩|NOK/, includeHidden: true });
  await expect(groups.and(page.locator(':not(button > *)'))).toHaveCount(2);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a day is wide enough for a thumb and its figure, and a tap brings its records into view', async ({
    app,
    page,
  }) => {
    await app.open({
      diary: diaryOf([record({ name: 'Desk', amount: 333_334, at: '2027-01-05' })]),
      path: '/calendar',
    });
    const cell = page.getByTestId('cell-2027-01-05');
    expect((await cell.boundingBox()).width).toBeGreaterThanOrEqual(44);
    expect(await cell.getByText('333,334').evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
    await app.tap(cell);
    await expect(app.button('Desk')).toBeInViewport({ ratio: 1 });
    await expect(app.button('Add to Tue 5 Jan')).toBeInViewport({ ratio: 1 });
  });

  test('the albums and a grid keep their place under the next screen', async ({ app, page }) => {
    await app.open(await demoDiary({ records: 500, now: NOW }));
    await app.tap('Show tags');
    await scrollToEnd(page.getByTestId('albums'), app.button('cash'));
    await app.tap('cash');
    const lastTile = page.getByTestId('record-tile').last();
    await scrollToEnd(page.getByTestId('album-grid'), lastTile);
    await app.tap(lastTile);
    await app.tap(app.tag('Satisfied'));
    await expect(page.getByRole('group', { name: /cash/ })).toBeVisible();

    for (const last of [lastTile, app.button('cash')]) {
      await app.tap('Back');
      await expect(last).toBeInViewport({ ratio: 0.9 });
    }
  });

  test('the “+” covers nothing at the end of a scroll', async ({ app, page }) => {
    await app.open(await demoDiary({ records: 60, now: '2027-01-07T23:59:00+09:00' }));
    const ends = {
      Spending: page.getByTestId('album').last(),
      Calendar: app.rows().last(),
      Dashboard: app.button('Spare money'),
    };
    for (const [name, last] of Object.entries(ends)) {
      await app.tap(app.tab(name));
      await page.mouse.move(160, 300);
      await expect(async () => {
        await page.mouse.wheel(0, 5000);
        const [content, add] = [await last.boundingBox(), await app.button('Add record').boundingBox()];
        expect(content.y).toBeGreaterThan(0);
        expect(content.y + content.height).toBeLessThanOrEqual(add.y);
      }).toPass();
    }
  });
});
