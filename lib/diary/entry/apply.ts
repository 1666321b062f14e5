import { failure, success, type Result } from '@/lib/basics/result';
import { dayOf, stampOf } from '@/lib/basics/time';
import type { Moment } from '../change';
import { planOf } from '../plans/plan';
import { findRecord, replaceRecords } from '../records';
import { isSourceRecord, upsertItemFromRecord, withRepeat } from '../recurring/items';
import { withLivingStickers, withLivingTags } from '../references';
import type { Diary, DiaryRecord } from '../shape';
import { applyPlan } from './applyPlan';
import type { CheckedEntry } from './check';

/** The diary with an entry saved, as a new record or over the one that has its id, with all that follows from it. */
export function applyEntry(diary: Diary, entry: CheckedEntry, moment: Moment): Result<Diary> {
  const { fields, months, repeats } = entry;
  const old = findRecord(diary, fields.id);
  if (entry.isEdit && !old) return failure('This record is gone, so it cannot be changed.');

  const updatedAt = moment.now().toISOString();
  const record: DiaryRecord = {
    ...withLivingTags(diary, fields),
    photoId: entry.photo?.id,
    kind: old?.kind ?? 'normal',
    parentId: old?.parentId,
    createdAt: old?.createdAt ?? updatedAt,
    updatedAt,
  };
  const whole = { record, photo: withLivingStickers(diary, entry.photo) };
  const plan = old && planOf(diary, old, dayOf(stampOf(moment.now())));
  const saved =
    months || plan
      ? applyPlan(diary, { whole, months, old, plan }, moment)
      : success(replaceRecords(diary, old ? [old] : [], [whole]));

  if (!saved.ok) return saved;
  if (repeats && old && isSourceRecord(diary, old))
    return success(upsertItemFromRecord(saved.value, record, moment));
  const mayRepeat = repeats || old?.kind === 'recurringInstance';
  return mayRepeat ? success(withRepeat(saved.value, whole, repeats, moment)) : saved;
}
