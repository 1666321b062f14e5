import { diaryOf, photo, record, valueOf } from '@/test/support/diaries';
import { rateRecord } from './rating';
import { allRecords } from './records';

const moment = { now: () => new Date('2027-01-07T00:00:00Z') };

test('a rating changes one record, which keeps all else and its photo', () => {
  const diary = diaryOf([record({ id: 'latte', photo: photo(), memo: 'oat' }), record({ at: '2026-12-01' })]);
  const after = valueOf(rateRecord(diary, 'latte', 'satisfied', moment));
  expect(allRecords(after)[0]).toEqual({
    ...allRecords(diary)[0],
    rating: 'satisfied',
    updatedAt: '2027-01-07T00:00:00.000Z',
  });
  expect(after.months[0].photos).toEqual(diary.months[0].photos);
  expect(after.months[1]).toBe(diary.months[1]);
});

test('a record that has gone cannot be rated', () => {
  expect(rateRecord(diaryOf([]), 'gone', 'regretted', moment)).toEqual({
    ok: false,
    reason: 'That record no longer exists.',
  });
});
