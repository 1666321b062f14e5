import { byId } from '@/lib/basics/cached';
import { clampedDay, dayOf, dayOfMonth, monthOf, shiftMonth, stampOf } from '@/lib/basics/time';
import type { Moment } from '../change';
import { replaceRecords } from '../records';
import { withLivingTags } from '../references';
import type { Diary, DiaryRecord, Purchase, Recurring } from '../shape';
import { advanceLastGenerated, catchUp } from './catchUp';

/** What the user can edit of an item. */
export type RecurringTerms = Omit<Recurring, 'active' | 'lastGenerated' | 'sourceRecordId'>;

export function recurringItemOf(diary: Diary, record: DiaryRecord): Recurring | undefined {
  return record.parentId ? byId(diary.recurring, record.parentId) : undefined;
}

/** Applies `edit` and clears `sourceRecordId`. Instances already due are generated first, on the old terms. */
function updateItem(diary: Diary, id: string, edit: (item: Recurring) => Recurring, moment: Moment): Diary {
  const current = catchUp(diary, moment);
  const recurring = current.recurring.map((item) =>
    item.id === id ? { ...edit(item), sourceRecordId: undefined } : item,
  );
  return catchUp({ ...current, recurring }, moment);
}

/** Changes later instances only. */
export function editItem(diary: Diary, terms: RecurringTerms, moment: Moment): Diary {
  return updateItem(diary, terms.id, (item) => ({ ...item, ...withLivingTags(diary, terms) }), moment);
}

/** Turning an item on again makes nothing for the days on which it was off. */
export function setItemActive(diary: Diary, id: string, active: boolean, moment: Moment): Diary {
  if (byId(diary.recurring, id)?.active !== !active) return diary;
  const today = dayOf(stampOf(moment.now()));
  const month = monthOf(today);
  const switched = (item: Recurring): Recurring => {
    const lastMissed = clampedDay(month, item.dayOfMonth) < today ? month : shiftMonth(month, -1);
    return { ...(active ? advanceLastGenerated(item, lastMissed) : item), active };
  };
  return updateItem(diary, id, switched, moment);
}

/** Its instances stay. */
export function deleteItem(diary: Diary, id: string): Diary {
  return { ...diary, recurring: diary.recurring.filter((item) => item.id !== id) };
}

function termsOf(record: DiaryRecord): Omit<Recurring, 'id'> {
  const { name = '', amount, currency, tagIds, splitShare, occurredAt } = record;
  const rhythm = { dayOfMonth: dayOfMonth(occurredAt), lastGenerated: monthOf(occurredAt) };
  return { name, amount, currency, tagIds, splitShare, ...rhythm, active: true };
}

function withItemLike(diary: Diary, record: DiaryRecord, own: Partial<Recurring> & { id: string }): Diary {
  return { ...diary, recurring: [...deleteItem(diary, own.id).recurring, { ...termsOf(record), ...own }] };
}

/** Returns whether an edit of `record` also updates its recurring item. */
export function isSourceRecord(diary: Diary, record: DiaryRecord): boolean {
  return recurringItemOf(diary, record)?.sourceRecordId === record.id;
}

/** Creates or replaces the item `record.parentId` from the fields of `record`, and generates due instances. */
export function upsertItemFromRecord(diary: Diary, record: DiaryRecord, moment: Moment): Diary {
  return catchUp(withItemLike(diary, record, { id: record.parentId!, sourceRecordId: record.id }), moment);
}

/** Follows "Repeat monthly" for a record that has just been saved. For an instance it switches the item. */
export function withRepeat(
  diary: Diary,
  { record, photo }: Purchase,
  repeats: boolean,
  moment: Moment,
): Diary {
  const item = recurringItemOf(diary, record);
  if (item) return setItemActive(diary, item.id, repeats, moment);
  if (!repeats) return diary;

  if (record.kind === 'recurringInstance' && record.parentId) {
    // Its item was deleted. It comes back as if it had been off, or the other instances would be doubled.
    const id = record.parentId;
    const latest = diary.months.find((page) => page.records.some(({ parentId }) => parentId === id))!;
    const revived = withItemLike(diary, record, { id, active: false, lastGenerated: latest.month });
    return setItemActive(revived, id, true, moment);
  }

  const id = moment.makeId();
  const first: Purchase = { record: { ...record, kind: 'recurringInstance', parentId: id }, photo };
  return upsertItemFromRecord(replaceRecords(diary, [record], [first]), first.record, moment);
}
