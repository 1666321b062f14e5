import { withTagFields } from '@/lib/diary/tags';
import { NOW } from '@/test/support/clock';
import { diaryOf, record } from '@/test/support/diaries';
import { spendingIn } from './month';
import { patternsOf } from './patterns';

const patterns = (diary, month = '2027-01', now = NOW) => patternsOf(spendingIn(diary, month, now), now);

test('with others counts once and wins over alone, and a record with neither is left out', () => {
  const diary = diaryOf([
    record({ amount: 700, tagIds: ['alone'] }),
    record({ amount: 1000, tagIds: ['friends', 'family'] }),
    record({ amount: 2000, tagIds: ['alone', 'partner'] }),
    record({ amount: 4000, tagIds: ['coworkers'] }),
    record({ amount: 50_000, tagIds: ['meal', 'overtime'] }),
  ]);
  const expected = { alone: { total: 700, perDay: 100 }, withOthers: { total: 7000, perDay: 1000 } };
  expect(patterns(diary)).toMatchObject(expected);
  expect(patterns(withTagFields(diary, 'alone', { name: '혼자', hidden: true }))).toMatchObject(expected);
});

test('the weekend goes by the record’s own date, never by its tag', () => {
  const diary = diaryOf([
    record({ amount: 3000, at: '2027-01-02 00:00' }),
    record({ amount: 1000, occurredAt: '2027-01-03T23:30:00-06:00' }),
    record({ amount: 500, at: '2027-01-04', tagIds: ['weekend'] }),
  ]);
  expect(patterns(diary)).toMatchObject({
    weekend: { total: 4000, perDay: 2000 },
    weekday: { total: 500, perDay: 100 },
  });
});

test('a past month is averaged over all its days', () => {
  const diary = diaryOf([record({ amount: 24_800, at: '2026-12-05', tagIds: ['alone'] })]);
  expect(patterns(diary, '2026-12')).toMatchObject({ alone: { perDay: 800 }, weekend: { perDay: 3100 } });
});

test('what is scheduled is in a total, and not in the average so far', () => {
  const diary = diaryOf([record({ amount: 5000 }), record({ amount: 500_000, at: '2027-01-25' })]);
  expect(patterns(diary).weekday).toEqual({ total: 505_000, perDay: 1000 });
});

test('there is no average before the first day of its kind', () => {
  const diary = diaryOf([record({ at: '2027-01-02' }), record({ at: '2027-02-01' })]);
  expect(patterns(diary, '2027-01', '2027-01-01T12:00:00+09:00').weekend).toEqual({ total: 4500 });
  expect(patterns(diary, '2027-02').weekday).toEqual({ total: 4500 });
});
