import { signedText } from '@/lib/basics/amountSign';
import { diaryOf, EN_US, valueOf } from '@/test/support/diaries';
import { on } from '@/test/support/entries';
import { readBalance, withBalance, withStatementDay } from './balances';

const BANK = { means: 'bank', currency: 'KRW' };

test.each([
  ['1,000,000', 1_000_000],
  ['0', 0],
  ['-0', 0],
  ['-5,000', -5_000],
  ['−₩5,000', -5_000],
  ['₩-5000', -5_000],
])('a bank balance of %s is %d', (text, amount) =>
  expect(valueOf(readBalance(BANK, text, EN_US))).toBe(amount),
);

test.each([
  ['cash', '-1', 'Only the bank balance can be below zero'],
  ['easypay', '-1', 'Only the bank balance can be below zero'],
  ['bank', '-45,5', 'KRW has no decimals'],
  ['bank', '-', 'Enter an amount'],
  ['bank', '5-5', '“-” is not part of an amount in KRW'],
  ['bank', '-1000000000001', 'That amount is too large'],
])('a %s balance of %s is refused', (means, text, reason) => {
  expect(readBalance({ means, currency: 'KRW' }, text, EN_US).reason).toBe(reason);
});

test('a balance reads back as it was on a device with a decimal comma', () => {
  const comma = { decimal: ',', group: '.' };
  const balance = { means: 'bank', currency: 'KWD', amount: -1_234 };
  expect(valueOf(readBalance(balance, signedText(balance, comma), comma))).toBe(-1_234);
});

test('a balance replaces only that of its means and currency, as of now', () => {
  const balances = [BANK, { means: 'bank', currency: 'NOK' }, { means: 'cash', currency: 'KRW' }];
  expect(withBalance(diaryOf([], { balances }), BANK, 7, on('2027-01-10')).balances).toEqual([
    ...balances.slice(1),
    { ...BANK, amount: 7, updatedAt: '2027-01-10T01:00:00.000Z' },
  ]);
});

test('the statement day is from 1 to 28', () => {
  const days = ['0', '1', '28', '29', ''].map(
    (text) => withStatementDay(diaryOf([]), text).value?.settings.cardStatementDay,
  );
  expect(days).toEqual([undefined, 1, 28, undefined, undefined]);
});
