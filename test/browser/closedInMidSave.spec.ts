import { seededDice } from '@/dev/demo/dice';
import { demoDiary } from '@/dev/demo/demoDiary';
import { launchOptions } from '@/scripts/browser';
import { App, expect, test } from './app';

// SPENDROLL_CLOSES=200 makes the long run.
const CLOSES = Number(process.env.SPENDROLL_CLOSES ?? 8);
const RECORDS = 5000;

/** Saves record after record from inside the page, and logs each once the app has confirmed it. */
async function saveWithoutEnd(firstAmount) {
  const find = (selector) => [...document.querySelectorAll(selector)].find((node) => node.checkVisibility());
  const pause = () => new Promise((resolve) => setTimeout(resolve));
  for (let amount = firstAmount; ; amount++) {
    for (const name of ['Add record', ...String(amount), 'gifts', 'Save']) {
      while (!find(`[aria-label="${name}"]`)) await pause();
      find(`[aria-label="${name}"]`).click();
      if (name === 'Save') console.info('saving');
      await pause();
    }
    while (find('[aria-label="Save"]')) await pause();
    console.info(`confirmed ${amount}`);
  }
}

test('closing the page during saves loses no confirmed record', async ({ playwright, baseURL }, info) => {
  test.setTimeout(60_000 + CLOSES * 15_000);
  // A profile on disk, since a private one keeps its files in memory.
  const context = await playwright.chromium.launchPersistentContext(info.outputPath('profile'), {
    ...launchOptions(),
    baseURL,
  });
  const dice = seededDice(7);
  const confirmed = [];

  let app = new App(await context.newPage());
  await app.open(await demoDiary({ records: RECORDS, now: '2027-01-07T00:00:00+09:00' }));
  for (let round = 1; round <= CLOSES; round++) {
    let savesToGo = 2;
    await app.page.evaluate(`void (${saveWithoutEnd})(${round * 100})`);
    await app.page.waitForEvent('console', (message) => {
      const [word, amount] = message.text().split(' ');
      if (word === 'confirmed') confirmed.push(Number(amount));
      return word === 'saving' && --savesToGo === 0;
    });
    await new Promise((resolve) => setTimeout(resolve, dice.between(0, 30)));
    await app.page.close();

    app = new App(await context.newPage());
    await app.page.goto('/');
    await expect(app.button('Add record')).toBeVisible();
  }

  const records = await app.storedRecords();
  const saved = records.filter(({ tagIds }) => tagIds.includes('gifts')).map(({ amount }) => amount);
  expect(confirmed.length).toBeGreaterThanOrEqual(CLOSES);
  expect(saved).toEqual(expect.arrayContaining(confirmed));
  expect(records).toHaveLength(RECORDS + new Set(saved).size);
  await context.close();
});
