import { expect, test } from './app';

async function openMore(app, amount) {
  await app.open();
  await app.tap('Add record');
  await app.keys(amount);
  await app.tap(app.tag('meal'));
  await app.tap('More');
}

async function save(app) {
  await app.tap('Done');
  await app.save();
}

test('acceptance check 4: split and reimbursement', async ({ app, page }) => {
  await openMore(app, '60000');
  await app.field('My share').pressSequentially('20000');
  await expect(page.getByRole('dialog')).toContainText('Counts as ₩20,000');
  await save(app);
  await expect(app.rows()).toContainText('₩20,000of ₩60,000');
  await app.tap(app.tab('Dashboard'));
  await expect(page.getByTestId('month-total')).toContainText('₩20,000');
  await expect(page.getByTestId('slice')).toContainText('₩20,000');
});

test('acceptance check 5: instalment', async ({ app, page }) => {
  await openMore(app, '100000');
  await app.field('Instalment months').fill('3');
  await save(app);
  await app.tap(app.tab('Calendar'));
  for (const [month, figure] of [
    ['01', '33,334'],
    ['02', '33,333'],
    ['03', '33,333'],
  ]) {
    await expect(page.getByTestId(`cell-2027-${month}-07`)).toContainText(figure);
    await app.tap('Next month');
  }
});

test('a recurring item catches up at a later launch, and its next instance is in spare money', async ({
  app,
  page,
}) => {
  await openMore(app, '500000');
  await app.tap(page.getByRole('switch', { name: 'Repeat monthly' }));
  await save(app);

  await app.open({ now: '2027-04-05T08:00:00+09:00', path: '/spare-money' });
  await app.tap('Bank');
  await app.field('Balance').fill('400,000');
  await app.save();
  await expect(page.getByTestId('spare-result')).toContainText('−₩100,000');
  expect((await app.storedRecords()).map(({ occurredAt }) => occurredAt.slice(0, 10))).toEqual([
    '2027-03-07',
    '2027-02-07',
    '2027-01-07',
  ]);
});
