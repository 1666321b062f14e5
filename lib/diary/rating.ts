import { failure, success, type Result } from '@/lib/basics/result';
import type { Moment } from './change';
import { findRecord, photoOf, replaceRecords } from './records';
import type { Diary, Rating } from './shape';

/** Rates one record, and no other payment of its plan. */
export function rateRecord(diary: Diary, id: string, rating: Rating, moment: Moment): Result<Diary> {
  const old = findRecord(diary, id);
  if (!old) return failure('That record no longer exists.');
  const record = { ...old, rating, updatedAt: moment.now().toISOString() };
  return success(replaceRecords(diary, [old], [{ record, photo: photoOf(diary, old) }]));
}
