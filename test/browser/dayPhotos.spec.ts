import { expect, expectPicture, test } from './app';
import { jpegFile } from './photos';

async function openMonday(app) {
  const times = ['03 23:59', '04 19:30', '04 08:12', '05 00:00'];
  await app.open();
  await app.tap('Add to Mon 4 Jan');
  await app.choose(
    'Choose more',
    await Promise.all(times.map((time) => jpegFile('pho', `2027:01:${time}:00`))),
  );
}

test('acceptance check 3: day photo picker', async ({ app, page }) => {
  await openMonday(app);
  await expect(page.getByRole('button', { name: /^Photo at/ })).toHaveText(['08:12', '19:30']);
  await app.tap('Photo at 19:30');
  await expect(app.button('Date and time, Mon 4 Jan 19:30')).toBeVisible();
  await expectPicture(app.button('Enlarge photo'));
});

test('each further photo of a past day takes three gestures, and the photos are chosen once', async ({
  app,
  page,
}) => {
  await openMonday(app);
  for (const time of ['08:12', '19:30']) {
    app.gestures = 0;
    await app.tap(`Photo at ${time}`);
    await app.keys('9000');
    await app.tap(app.tag('meal'));
    await app.save();
    await expect(app.button(`Photo at ${time}, already used`)).toBeVisible();
    expect(app.gestures).toBe(3);
  }
  await app.tap('Next day');
  await expect(page.getByRole('button', { name: /^Photo at/ })).toHaveText(['00:00']);
  await app.tap('Back');
  await expect(app.day('2027-01-04')).toContainText('₩18,000');
});
