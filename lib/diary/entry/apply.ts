import { success, type Result } from '@/lib/basics/result';
import type { Moment } from '../change';
import { findRecord, replaceRecords } from '../records';
import { withLivingStickers, withLivingTags } from '../references';
import type { Diary, DiaryRecord } from '../shape';
import type { CheckedEntry } from './check';

/** The diary with an entry saved, as a new record or over the one that has its id. */
export function applyEntry(diary: Diary, entry: CheckedEntry, moment: Moment): Result<Diary> {
  const old = findRecord(diary, entry.fields.id);
  const updatedAt = moment.now().toISOString();
  const record: DiaryRecord = {
    ...withLivingTags(diary, entry.fields),
    kind: old?.kind ?? 'normal',
    parentId: old?.parentId,
    createdAt: old?.createdAt ?? updatedAt,
    updatedAt,
  };
  const photo = withLivingStickers(diary, entry.photo);
  return success(replaceRecords(diary, old ? [old] : [], [{ record, photo }]));
}
