import { shiftDay } from '@/lib/basics/time';
import { NOW } from '@/test/support/clock';
import { diaryOf, record } from '@/test/support/diaries';
import { recentCurrencies } from './recent';
import { timelineOf } from './timeline';

const timeline = (records, extent) =>
  timelineOf(diaryOf(records), NOW, { isScheduledOpen: false, minLines: 100, ...extent });
const keys = (...args) => timeline(...args).lines.map((line) => line.key);

test('each of the last seven days has a row, even in an empty diary', () => {
  expect(keys([])).toEqual([...[7, 6, 5, 4, 3, 2, 1].map((day) => `2027-01-0${day}`), 'earlier']);
});

test('days and records run newest first, and a tie goes to the one made last', () => {
  const records = [
    record({ id: 'old', at: '2026-03-01' }),
    record({ id: 'noon', at: '2026-12-24 12:00' }),
    record({ id: 'noon again', at: '2026-12-24 12:00' }),
    record({ id: 'dawn', at: '2026-12-24 06:00' }),
  ];
  expect(keys(records).slice(8)).toEqual(['2026-12-24', 'noon again', 'noon', 'dawn', '2026-03-01', 'old']);
});

test('a day has one total of my amounts for each currency, the default first', () => {
  const records = [
    record({ amount: 60_000, splitShare: 20_000, reimbursed: 5_000 }),
    record(),
    record({ amount: 450, currency: 'AUD' }),
  ];
  expect(timeline(records).lines[1].totals).toEqual([
    { amount: 19_500, currency: 'KRW' },
    { amount: 450, currency: 'AUD' },
  ]);
});

test('later days fold into one row, and a total says when it holds something scheduled', () => {
  const records = ['2027-01-07 20:00', '2027-01-08', '2029-12-07'].map((at) =>
    record({ id: `on ${at}`, at }),
  );
  const [fold, today] = timeline(records).lines;
  expect(fold).toMatchObject({ kind: 'fold', count: 2 });
  expect(today).toMatchObject({ day: '2027-01-07', hasScheduled: true, totals: [{ amount: 4500 }] });
  expect(keys(records, { isScheduledOpen: true }).slice(1, 5)).toEqual([
    '2029-12-07',
    'on 2029-12-07',
    '2027-01-08',
    'on 2027-01-08',
  ]);
});

test('a long diary is read only as far as it is wanted', () => {
  const records = Array.from({ length: 900 }, (_, ago) => record({ at: shiftDay('2027-01-06', -ago) }));
  expect([timeline(records).hasMore, keys(records).length]).toEqual([true, 100]);
  expect(keys(records, { through: '2025-06-01' }).at(-2)).toBe('2025-06-01');
  expect(timeline(records, { minLines: 9000 }).hasMore).toBe(false);
});

test('a currency is recent for seven days', () => {
  const diary = diaryOf([
    record({ at: '2027-01-01', currency: 'NOK' }),
    record({ at: '2026-12-31', currency: 'VND' }),
  ]);
  expect(recentCurrencies(diary, '2027-01-07')).toEqual(['NOK']);
});

test('a purchase made before a flight west is not folded away as scheduled', () => {
  const diary = diaryOf([record({ id: 'breakfast', at: '2027-02-01 07:00' })]);
  const { lines } = timelineOf(diary, '2027-01-31T16:00:00-08:00', { isScheduledOpen: false, minLines: 9 });
  expect(lines.slice(0, 3).map(({ key }) => key)).toEqual(['2027-02-01', 'breakfast', '2027-01-31']);
});
