import * as fc from 'fast-check';
import { shiftDay } from '@/lib/basics/time';
import { diaryOf, photo } from '@/test/support/diaries';
import { entered, oldestFirst, tryEditing } from '@/test/support/entries';
import { deleteRecord } from './instalments';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const shareOf = ({ amount, splitShare }) => splitShare ?? amount;
const moneyOf = ({ id, amount, splitShare, currency, occurredAt }) => ({
  id,
  amount,
  splitShare,
  currency,
  occurredAt,
});

const amounts = fc.oneof(fc.integer({ min: 36, max: 120 }), fc.integer({ min: 36, max: 10 ** 12 }));
const monthCounts = fc.integer({ min: 2, max: 36 });
const days = fc.nat(500).map((offset) => shiftDay('2027-01-01', offset));
const changes = fc.record(
  {
    amount: amounts,
    share: fc.oneof(amounts, fc.constant('')),
    paidBack: fc.nat(3),
    months: monthCounts,
    at: days,
  },
  { requiredKeys: [] },
);
const steps = fc.array(
  fc.record({ wait: fc.nat(40), pick: fc.nat(), fields: fc.option(changes, { freq: 4 }) }),
  { minLength: 4, maxLength: 10 },
);

function expectWhole(diary, { total, share }) {
  const payments = oldestFirst(diary);
  const [instalment] = diary.instalments;
  expect([instalment.total, sum(payments.map(({ amount }) => amount))]).toEqual([total, total]);
  expect(sum(payments.map(shareOf))).toBe(instalment.splitShare ?? total);
  if (share) expect(sum(payments.map(shareOf))).toBe(share);
  const isSound = (payment) =>
    shareOf(payment) >= Math.max(1, payment.reimbursed) && shareOf(payment) <= payment.amount;
  expect(payments.filter((payment) => !isSound(payment))).toEqual([]);
  expect(diary.months.every((page) => page.records.length === 1 && page.photos.length === 1)).toBe(true);
}

test('after any edits the payments add up to the total and their shares to the share, and past ones stay', () => {
  let savedEdits = 0;
  fc.assert(
    fc.property(amounts, amounts, monthCounts, days, steps, (one, other, months, at, story) => {
      let wanted = { total: Math.max(one, other), share: Math.min(one, other) };
      let today = '2027-03-01';
      let diary = entered(
        diaryOf([]),
        { amount: wanted.total, share: wanted.share, months, at, photo: photo() },
        today,
      );
      expectWhole(diary, wanted);

      for (const { wait, pick, fields } of story) {
        today = shiftDay(today, wait);
        const before = oldestFirst(diary);
        const index = pick % before.length;
        if (fields) {
          const saved = tryEditing(diary, index, fields, today);
          if (!saved.ok) continue;
          savedEdits++;
          diary = saved.value;
          wanted = { total: fields.amount ?? wanted.total, share: fields.share ?? wanted.share };
          const past = before.filter(({ occurredAt }) => occurredAt < today);
          expect(oldestFirst(diary).slice(0, past.length).map(moneyOf)).toEqual(past.map(moneyOf));
        } else if (before.length > 1) {
          const gone = before[index];
          diary = deleteRecord(diary, gone.id, 'thisOne');
          wanted = { total: wanted.total - gone.amount, share: wanted.share && wanted.share - shareOf(gone) };
        }
        expectWhole(diary, wanted);
      }
    }),
  );
  expect(savedEdits).toBeGreaterThan(100);
});
