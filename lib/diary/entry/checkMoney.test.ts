import { amountNote, moneyNotes } from '@/lib/views/amountNote';
import { moreErrors, repeatNote } from '@/lib/views/moreOptions';
import { diaryOf, EN_US } from '@/test/support/diaries';
import { entered, newForm, oldestFirst, tryEditing } from '@/test/support/entries';
import { myAmount } from '../records';
import { checkEntry } from './check';

const errorsOf = (fields) => checkEntry(newForm({ amount: 60_000, ...fields }), EN_US).reason;
const saved = (fields) => entered(diaryOf([]), { at: '2027-01-07', amount: 60_000, ...fields });

test('60,000 with a share of 20,000 and 5,000 back counts as 15,000', () => {
  const fields = { amount: 60_000, share: 20_000, paidBack: 5_000 };
  expect(oldestFirst(saved(fields)).map(myAmount)).toEqual([15_000]);
  expect(amountNote(newForm(fields), EN_US)).toContain('Counts as ₩15,000');
});

test('unsplit and wholly repaid counts as 0, and is still a record', () => {
  expect(oldestFirst(saved({ paidBack: 60_000 })).map(myAmount)).toEqual([0]);
});

test('lowering the amount below the share is an error, never a clamp', () => {
  expect(tryEditing(saved({ share: 20_000 }), 0, { amount: 19_999 }, '2027-01-07').reason).toEqual({
    share: 'My share cannot be more than the amount',
  });
});

test.each([
  { share: 1 },
  { share: 60_000 },
  { share: 5, paidBack: 5 },
  { months: 2 },
  { months: ' ３６ ' },
  { amount: 3, months: 3 },
])('%j is within bounds', (fields) => expect(errorsOf(fields)).toBeUndefined());

test.each([
  [{ share: 0 }, { share: 'My share must be above zero' }],
  [{ paidBack: 60_001 }, { paidBack: 'Paid back cannot be more than the amount' }],
  [{ share: 20_000, paidBack: 20_001 }, { paidBack: 'Paid back cannot be more than my share' }],
  [{ amount: 2, months: 3 }, { amount: 'The total must be at least 3 to make 3 payments' }],
  [
    { amount: 0.02, currency: 'USD', months: 3 },
    { amount: 'The total must be at least 0.03 to make 3 payments' },
  ],
  [{ share: 2, months: 3 }, { share: 'My share must be at least 3 to make 3 payments' }],
  [{ paidBack: 20_001, months: 3 }, { paidBack: 'Paid back cannot be more than this payment, 20,000' }],
  [{ months: 3, repeats: true }, { months: 'Instalment months and Repeat monthly cannot be used together' }],
])('%j is refused', (fields, errors) => expect(errorsOf(fields)).toEqual(errors));

test.each(['0', '1', '37', '2.5', '-3', '1e1', 'three'])('%s is no number of months', (months) => {
  expect(errorsOf({ months })).toEqual({ months: 'Instalment months must be a whole number from 2 to 36' });
});

test('outside the sheet each error names its field', () => {
  expect(moreErrors(errorsOf({ share: '1.5', paidBack: 70_000 }))).toEqual([
    'My share: KRW has no decimals',
    'Paid back cannot be more than the amount',
  ]);
});

test('the payments and the months to be filled in are told before Save', () => {
  expect(moneyNotes(newForm({ amount: 100_000, months: 3 }), EN_US)).toMatchObject({
    payments: '₩33,334 + 2 × ₩33,333',
    plan: 'Plan total · payment 1/3 is ₩33,334',
  });
  expect(repeatNote(newForm({ at: '2026-10-25' }), '2027-01-07')).toBe(
    'On day 25 of each month, with 2 more records up to today',
  );
});
