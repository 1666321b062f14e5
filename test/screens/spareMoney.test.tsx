import { phone } from '@/test/doubles/phone';
import { diaryOf, record } from '@/test/support/diaries';
import { entered } from '@/test/support/entries';
import {
  addRecord,
  button,
  field,
  launch,
  pass,
  relaunch,
  screen,
  tab,
  tap,
  toggle,
  type,
} from '@/test/support/screens';
import { installDiary } from '@/test/support/services';

const line = (name) => screen.getByTestId(`spare-${name}`);

async function enterBalance(means, text) {
  await tap(means);
  await type('Balance', text);
  await tap('Save');
}

test('it asks for a balance, then shows the result, its breakdown and the card line’s dates', async () => {
  let diary = diaryOf([record({ amount: 200_000, tagIds: ['credit'] })]);
  diary = entered(diary, { at: '2026-12-25', name: 'Rent', amount: 500_000, repeats: true });
  installDiary(entered(diary, { at: '2026-12-20', amount: 100_000, months: 3, tagIds: ['credit'] }));
  await launch('/spare-money');
  expect(screen.getByText('Enter a balance')).toBeVisible();
  await enterBalance('Bank', '1,000,000');
  expect(line('result')).toHaveTextContent(/₩266,667/);
  expect(line('Credit card')).toHaveTextContent(/−₩200,000Sat 2 Jan – Thu 7 Jan/);
  expect(line('Recurring items')).toHaveTextContent(/−₩500,000.*Mon 25 Jan · Rent/);
  expect(line('Instalments')).toHaveTextContent(/−₩33,333/);

  await tap('Card statement day');
  await type('Day of month', '29');
  await tap('Save');
  expect(screen.getByText(/from 1 to 28/)).toBeOnTheScreen();
  await type('Day of month', '14');
  await tap('Save');
  expect(line('Credit card')).toHaveTextContent(/−₩233,334Tue 15 Dec 2026/);
});

test('the bank goes below zero without a minus key, and cash does not', async () => {
  await launch('/spare-money');
  await enterBalance('Cash', '-1');
  expect(screen.getByText('Only the bank balance can be below zero')).toBeOnTheScreen();
  await type('Balance', '0');
  await tap('Save');
  await tap('Bank');
  await type('Balance', '5000');
  await tap(toggle('Below zero'));
  await tap('Save');
  expect(line('result')).toHaveTextContent(/−₩5,000/);
  await tap('Bank');
  await tap('Remove');
  expect(line('result')).toHaveTextContent(/now₩0/);
});

test('a full disk says so and keeps the balance that was typed', async () => {
  await launch('/spare-money');
  phone.room = 0;
  await enterBalance('Easy-pay', '7000');
  expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
  expect(field('Balance')).toHaveDisplayValue('7000');
});

test('what is recorded after a balance shows beside it, outside the sum', async () => {
  await launch('/spare-money');
  await enterBalance('Cash', '50000');
  await pass(60_000);
  await relaunch();
  await addRecord({ amount: '4500', tags: ['cash'] });
  await tap(tab('Settings'));
  await tap('Spare money');
  expect(button('Cash')).toHaveTextContent(/₩50,000 as of Thu 7 Jan\s₩4,500 recorded since/);
  expect(line('result')).toHaveTextContent(/₩50,000/);
});

test('another currency has its own balances', async () => {
  await launch('/spare-money');
  await enterBalance('Cash', '50000');
  await tap('Currency');
  await type('Search', 'NOK');
  await tap('NOK');
  await enterBalance('Cash', '45,50');
  expect(line('result')).toHaveTextContent(/NOK\s45.50/);
  await tap(screen.getByRole('radio', { name: 'KRW' }));
  expect(line('result')).toHaveTextContent(/₩50,000/);
});
