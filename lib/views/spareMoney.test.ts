import * as fc from 'fast-check';
import { shiftDay } from '@/lib/basics/time';
import { withBalance } from '@/lib/diary/balances';
import { findRecord } from '@/lib/diary/records';
import { catchUp } from '@/lib/diary/recurring/catchUp';
import { setItemActive } from '@/lib/diary/recurring/items';
import { withSettings } from '@/lib/diary/settings';
import { diaryOf, record } from '@/test/support/diaries';
import { entered, on } from '@/test/support/entries';
import { balanceCurrencies, spareMoneyOf } from './spareMoney';

const TODAY = '2027-03-10';
const spareOn = (diary, day = TODAY, currency = 'KRW') =>
  spareMoneyOf(diary, currency, `${day}T10:00:00+09:00`);
const holding = (diary, means, amount, day = TODAY, currency = 'KRW') =>
  withBalance(diary, { means, currency }, amount, on(day));
const withEntries = (diary, entries, day = TODAY) =>
  entries.reduce((current, fields) => entered(current, fields, day), diary);
const totals = ({ card, recurring, instalments }) => [card.total, recurring.total, instalments.total];
const onCard = (at, fields) => record({ at, amount: 1_000, tagIds: ['credit'], ...fields });

const household = () =>
  withEntries(holding(diaryOf([]), 'bank', 1_000_000), [
    { at: '2027-03-05', amount: 200_000, tagIds: ['credit'] },
    { at: '2027-02-25', amount: 500_000, tagIds: ['transfer'], repeats: true },
    { at: '2027-02-20', amount: 100_000, tagIds: ['credit'], months: 3 },
  ]);

test('1,000,000 less the card, the rent and a card instalment leaves 266,667 on the 10th', () => {
  const spare = spareOn(household());
  expect(totals(spare)).toEqual([200_000, 500_000, 33_333]);
  expect(spare.result).toBe(266_667);
});

test('once their days have come, the instalment is on the card and the rent is recorded since the balance', () => {
  const spare = spareOn(catchUp(household(), on('2027-03-25')), '2027-03-25');
  expect(totals(spare)).toEqual([233_333, 0, 0]);
  expect(spare).toMatchObject({ result: 766_667, balances: [{ spentSince: 500_000 }] });
});

test.each([
  ['2027-03-14', '2027-02-15', 2_000],
  ['2027-03-15', '2027-03-15', 1_000],
])('with statement day 14, on %s the card line starts on %s', (day, from, total) => {
  const times = [
    '2027-02-14 23:59',
    '2027-02-15 00:00',
    '2027-03-14 09:00',
    '2027-03-15 00:00',
    '2027-03-15 10:01',
  ];
  const diary = withSettings(diaryOf(times.map((at) => onCard(at))), { cardStatementDay: 14 });
  expect(spareOn(diary, day).card).toMatchObject({ from, total });
});

test('the card takes its part of my amount, with the remainder by tag order', () => {
  const shared = onCard('2027-03-05', {
    amount: 60_000,
    splitShare: 20_001,
    reimbursed: 10_000,
    tagIds: ['cash', 'meal', 'credit'],
  });
  const spare = spareOn(holding(diaryOf([shared]), 'cash', 0, '2027-03-01'));
  expect(spare).toMatchObject({ card: { total: 5_001 }, balances: [{ spentSince: 5_000 }], result: -5_001 });
});

test('a scheduled first instance counts once, and an item that is off or begins next month not at all', () => {
  const item = (at) => entered(diaryOf([]), { at, amount: 900, share: 300, repeats: true }, TODAY);
  const running = item('2027-02-25');
  const off = setItemActive(running, running.recurring[0].id, false, on(TODAY));
  const diaries = [item('2027-03-25'), running, off, item('2027-04-01')];
  expect(diaries.map((diary) => spareOn(diary).recurring.total)).toEqual([300, 300, 0, 0]);
});

test('what was recorded since a balance runs from its very moment up to now, on its own means', () => {
  const paid = (at, amount, means) => record({ at, amount, tagIds: [means] });
  const diary = diaryOf([
    paid('2027-01-31 09:59', 1, 'debit'),
    paid('2027-01-31 10:01', 10, 'debit'),
    record({ occurredAt: '2027-01-30T20:00:00-06:00', amount: 100, tagIds: ['debit'] }),
    paid('2027-02-20', 1_000, 'transfer'),
    paid('2027-02-20', 10_000, 'cash'),
    paid('2027-03-11', 100_000, 'debit'),
  ]);
  expect(spareOn(holding(diary, 'bank', 5, '2027-01-31'))).toMatchObject({
    result: 5,
    balances: [{ spentSince: 1_110 }],
  });
});

test('each currency stands alone, the default one first', () => {
  const diary = holding(household(), 'cash', 5_000, TODAY, 'AUD');
  expect([spareOn(diary).result, spareOn(diary, TODAY, 'AUD').result]).toEqual([266_667, 5_000]);
  expect(balanceCurrencies(diary)).toEqual(['KRW', 'AUD']);
});

test('months before the statement and the balances are not read', () => {
  const diary = household();
  const unread = {
    month: '2027-01',
    get records() {
      throw new Error('read');
    },
  };
  expect(spareOn({ ...diary, months: [...diary.months, unread] }).result).toBe(266_667);
});

test('no record, and no month of a recurring item, is in two lines', () => {
  const day = fc.nat(100).map((offset) => shiftDay('2027-01-01', offset));
  const entry = fc
    .tuple(
      day,
      fc.subarray(['credit', 'cash', 'meal'], { minLength: 1 }),
      fc.constantFrom({}, { months: 4 }, { repeats: true }),
    )
    .map(([at, tagIds, kind]) => ({ at, tagIds, amount: 1_001, ...kind }));
  let charged = 0;
  fc.assert(
    fc.property(
      fc.array(entry, { minLength: 3 }),
      day,
      day,
      fc.integer({ min: 1, max: 28 }),
      (entries, opened, today, cardStatementDay) => {
        const diary = withEntries(withSettings(diaryOf([]), { cardStatementDay }), entries, opened);
        const { card, recurring, instalments, result } = spareOn(diary, today);
        const charges = [card, recurring, instalments].flatMap((line) => line.charges);
        const keys = charges.map(
          (charge) => `${findRecord(diary, charge.id)?.parentId ?? charge.id} ${charge.day.slice(0, 7)}`,
        );
        expect(new Set(keys).size).toBe(keys.length);
        expect(charges.reduce((sum, { amount }) => sum + amount, result)).toBe(0);
        charged += keys.length;
      },
    ),
  );
  expect(charged).toBeGreaterThan(100);
});
