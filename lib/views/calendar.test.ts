import { NOW, setTimeZone } from '@/test/support/clock';
import { diaryOf, record } from '@/test/support/diaries';
import { calendarOf } from './calendar';
import { spendingIn } from './month';

const dates = (week) => week.map((place) => place && Number(place.day.slice(8)));

function filledDays(diary, month, now = NOW) {
  const days = calendarOf(diary, month, now, 0).flat();
  return Object.fromEntries(
    days.filter((place) => place?.totals.length).map(({ day, totals }) => [day, totals[0].amount]),
  );
}

test.each([
  [0, 5, 6],
  [1, 4, 5],
  [6, 6, 6],
])('with weeks from day %d, January 2027 starts at place %d and has %d weeks', (first, place, count) => {
  const weeks = calendarOf(diaryOf([]), '2027-01', NOW, first);
  expect(weeks.map((week) => week.length)).toEqual(Array(count).fill(7));
  expect(dates(weeks[0]).indexOf(1)).toBe(place);
  expect(weeks.flatMap(dates).filter(Boolean)).toEqual(Array.from({ length: 31 }, (_, index) => index + 1));
});

test('February fills four weeks exactly, or has its leap day', () => {
  expect(calendarOf(diaryOf([]), '2027-02', NOW, 1)).toHaveLength(4);
  expect(calendarOf(diaryOf([]), '2028-02', NOW, 1).flatMap(dates)).toContain(29);
});

test.each(['UTC', 'Europe/Oslo', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a record is on the day of its own wall clock, seen from %s',
  (zone) => {
    setTimeZone(zone);
    const diary = diaryOf([
      record({ amount: 1, occurredAt: '2026-04-29T07:30:00+08:00' }),
      record({ amount: 2, occurredAt: '2026-04-10T18:30:00-06:00' }),
      record({ amount: 3, occurredAt: '2026-03-31T20:30:00-06:00' }),
    ]);
    expect(filledDays(diary, '2026-04')).toEqual({ '2026-04-29': 1, '2026-04-10': 2 });
    expect(filledDays(diary, '2026-03')).toEqual({ '2026-03-31': 3 });
  },
);

test('a record at the edge of a month is in that month only', () => {
  const diary = diaryOf([
    record({ amount: 1000, at: '2027-01-30' }),
    record({ amount: 500, at: '2026-11-01 00:00' }),
  ]);
  const now = '2027-02-04T09:00:00+09:00';
  const months = ['2027-02', '2027-01', '2026-11', '2026-10'];
  expect(months.map((month) => spendingIn(diary, month, now).total)).toEqual([0, 1000, 500, 0]);
  expect(months.map((month) => filledDays(diary, month, now))).toEqual([
    {},
    { '2027-01-30': 1000 },
    { '2026-11-01': 500 },
    {},
  ]);
});

test('what is scheduled counts, and its day and month say so', () => {
  const diary = diaryOf([record({ at: '2027-01-07 08:10' }), record({ amount: 700, at: '2027-01-08' })]);
  expect(spendingIn(diary, '2027-01', NOW)).toMatchObject({ total: 5200, scheduled: 700 });
  const days = calendarOf(diary, '2027-01', NOW, 0).flat();
  expect(days.filter((place) => place?.hasScheduled)).toMatchObject([{ day: '2027-01-08' }]);
});

describe('the currency of a month', () => {
  const spending = (currencies, wanted) =>
    spendingIn(diaryOf(currencies.map((currency) => record({ currency }))), '2027-01', NOW, wanted);

  test('is the default wherever that is used, and in an empty month', () => {
    expect(spending(['VND', 'VND', 'KRW', 'AUD'])).toMatchObject({
      currency: 'KRW',
      currencies: ['KRW', 'VND', 'AUD'],
      total: 4500,
    });
    expect(spending([])).toMatchObject({ currency: 'KRW', currencies: [], total: 0 });
  });

  test('is otherwise the most used', () => {
    expect(spending(['AUD', 'VND', 'VND'])).toMatchObject({ currency: 'VND', total: 9000 });
  });

  test('is the chosen one, if the month has it', () => {
    expect(spending(['KRW', 'NOK'], 'NOK').currency).toBe('NOK');
    expect(spending(['KRW', 'AUD'], 'NOK').currency).toBe('KRW');
  });
});
