import * as fc from 'fast-check';
import { TAG_GROUPS } from '@/lib/diary/defaultTags';
import { allRecords, putPurchase } from '@/lib/diary/records';
import { addTag, withTagFields } from '@/lib/diary/tags';
import { NOW } from '@/test/support/clock';
import { diaryOf, record, valueOf } from '@/test/support/diaries';
import { calendarOf } from './calendar';
import { spendingIn } from './month';
import { patternsOf } from './patterns';
import { slicesOf } from './slices';
import { timelineOf } from './timeline';

const januarySlices = (diary, group) =>
  slicesOf(spendingIn(diary, '2027-01', NOW).records, diary.tags, group);
const ranking = (diary, group = 'purpose') =>
  januarySlices(diary, group).map(({ tag, amount, percent }) => [tag?.name, amount, percent]);

test('a slice counts my amount', () => {
  expect(ranking(diaryOf([record({ amount: 60_000, splitShare: 20_000 })]))).toEqual([['café', 20_000, 100]]);
  expect(ranking(diaryOf([record({ reimbursed: 4500 })]))).toEqual([]);
});

test('tags of one group share evenly, with the remainder on the first in tag order', () => {
  const diary = diaryOf([record({ amount: 10_001, tagIds: ['drinks', 'cash', 'meal'] })]);
  expect(ranking(diary)).toEqual([
    ['meal', 5001, 50],
    ['drinks', 5000, 50],
  ]);
  expect(ranking(diary, 'means')).toEqual([['cash', 10_001, 100]]);

  const reordered = diary.tags.map((tag) => (tag.id === 'meal' ? { ...tag, order: 99 } : tag));
  expect(ranking({ ...diary, tags: reordered })[0]).toEqual(['drinks', 5001, 50]);
});

test('records with no tag of the group make a slice without a tag', () => {
  const records = [record(), record({ amount: 5500, tagIds: ['meal', 'trip'] })];
  const diary = valueOf(addTag(diaryOf(records), { id: 'trip', group: 'context', name: 'Trip' }));
  expect(ranking(diary, 'context')).toEqual([
    ['Trip', 5500, 55],
    [undefined, 4500, 45],
  ]);
});

test('a hidden or renamed tag keeps its slice', () => {
  const diary = withTagFields(diaryOf([record()]), 'cafe', { hidden: true, name: '커피' });
  expect(ranking(diary)).toEqual([['커피', 4500, 100]]);
});

test('thirds add up to 100', () => {
  const diary = diaryOf([record({ tagIds: ['meal', 'cafe', 'drinks'] })]);
  expect(ranking(diary).map(([, , percent]) => percent)).toEqual([34, 33, 33]);
});

test('a month is sliced anew only when it changes', () => {
  const diary = diaryOf([record()]);
  const after = (at) => januarySlices(putPurchase(diary, { record: record({ at }) }), 'purpose');
  expect(after('2026-12-31')).toBe(januarySlices(diary, 'purpose'));
  expect(after('2027-01-01')).toMatchObject([{ amount: 9000 }]);
});

const MONTHS = ['2026-12', '2027-01', '2027-02'];
const TAG_IDS = ['meal', 'cafe', 'drinks', 'gifts', 'alone', 'friends', 'family', 'credit', 'cash'];
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const anyRecord = fc
  .record({
    amounts: fc.array(fc.integer({ min: 1, max: 10 ** 12 }), { minLength: 1, maxLength: 3 }),
    month: fc.constantFrom(...MONTHS),
    day: fc.constantFrom('01', '02', '07', '08', '28'),
    clock: fc.constantFrom('00:00:00+14:00', '08:10:00+09:00', '23:59:59-11:00'),
    currency: fc.constantFrom('KRW', 'NOK', 'KWD'),
    tagIds: fc.shuffledSubarray(TAG_IDS),
  })
  .map(({ amounts, month, day, clock, ...fields }) => {
    const [amount, splitShare, reimbursed = 0] = amounts.toSorted((a, b) => b - a);
    return record({ ...fields, amount, splitShare, reimbursed, occurredAt: `${month}-${day}T${clock}` });
  });

test('the Timeline, the Calendar and each Dashboard segment add up to the same total', () => {
  fc.assert(
    fc.property(fc.array(anyRecord, { minLength: 1, maxLength: 40, size: 'max' }), (records) => {
      const diary = diaryOf(records);
      const { lines } = timelineOf(diary, NOW, { isScheduledOpen: true, minLines: Infinity });
      for (const month of MONTHS) {
        const inMonth = allRecords(diary).filter(({ occurredAt }) => occurredAt.startsWith(month));
        for (const currency of new Set(inMonth.map((one) => one.currency))) {
          const inCurrency = (items) => items.filter((item) => item.currency === currency);
          const overDays = (days) =>
            sum(inCurrency(days.flatMap((day) => day?.totals ?? [])).map(({ amount }) => amount));
          const total = sum(
            inCurrency(inMonth).map((one) => (one.splitShare ?? one.amount) - one.reimbursed),
          );
          const spending = spendingIn(diary, month, NOW, currency);
          const { weekend, weekday } = patternsOf(spending, NOW);

          expect(overDays(lines.filter((line) => line.day?.startsWith(month)))).toBe(total);
          expect(overDays(calendarOf(diary, month, NOW, 1).flat())).toBe(total);
          expect([spending.total, weekend.total + weekday.total]).toEqual([total, total]);
          for (const group of TAG_GROUPS) {
            const slices = slicesOf(spending.records, diary.tags, group);
            expect(sum(slices.map(({ amount }) => amount))).toBe(total);
            expect(sum(slices.map(({ percent }) => percent))).toBe(total === 0 ? 0 : 100);
            for (const { amount, percent } of slices)
              expect(Math.abs(percent - (amount * 100) / total)).toBeLessThan(1);
          }
        }
      }
    }),
  );
});
