import { byId } from '@/lib/basics/cached';
import type { Revision } from './change';
import { onlyIn, recordDifference } from './difference';
import { findRecord, photoOf, replaceRecords } from './records';
import { advanceLastGenerated } from './recurring/catchUp';
import { withLivingStickers, withLivingTags } from './references';
import type { Diary, DiaryRecord, Recurring } from './shape';

function revertList<Item extends { id: string }>(
  current: readonly Item[],
  before: readonly Item[],
  after: readonly Item[],
): readonly Item[] {
  const returning = onlyIn(before, after);
  const leaving = new Set([...onlyIn(after, before), ...returning].map((item) => item.id));
  return [...current.filter((item) => !leaving.has(item.id)), ...returning];
}

/** The instances made since a revision by the recurring items that it began. */
function madeSince(diary: Diary, { before, after }: Revision): DiaryRecord[] {
  const begun = after.recurring.filter(({ id }) => !byId(before.recurring, id));
  const { removed, added } = recordDifference(after.months, diary.months);
  return added.filter(({ id, parentId }) => parentId && byId(begun, parentId) && !byId(removed, id));
}

/** An item as it was, but for one field if that has been changed again since the revision. */
function keepingLater<Item extends { id: string }>(
  field: keyof Item,
  item: Item,
  revised: readonly Item[],
  current: readonly Item[],
): Item {
  const latest = byId(current, item.id);
  return latest && latest[field] !== byId(revised, item.id)?.[field]
    ? { ...item, [field]: latest[field] }
    : item;
}

/** Keeps changes to `active` and `lastGenerated` made since `after`, so no instance is generated twice. */
function mergeLaterItemChanges(diary: Diary, after: Diary, revertedItem: Recurring): Recurring {
  const item = keepingLater('active', revertedItem, after.recurring, diary.recurring);
  const lastGenerated = byId(diary.recurring, item.id)?.lastGenerated;
  const hasAdvanced = lastGenerated && lastGenerated !== byId(after.recurring, item.id)?.lastGenerated;
  return hasAdvanced ? advanceLastGenerated(item, lastGenerated) : item;
}

/** Takes back what a revision did to records, plans and recurring items, and keeps whatever else has changed since. */
export function revert(diary: Diary, revision: Revision): Diary {
  const { before, after } = revision;
  const { removed, added } = recordDifference(before.months, after.months);
  const leaving = added.flatMap(({ id }) => findRecord(diary, id) ?? []);
  const returning = removed.map((record) => ({
    record: withLivingTags(diary, keepingLater('rating', record, added, leaving)),
    photo: withLivingStickers(diary, photoOf(before, record)),
  }));
  return {
    ...replaceRecords(diary, [...leaving, ...madeSince(diary, revision)], returning),
    instalments: revertList(diary.instalments, before.instalments, after.instalments),
    recurring: revertList(diary.recurring, before.recurring, after.recurring).map((item) =>
      mergeLaterItemChanges(diary, after, withLivingTags(diary, item)),
    ),
  };
}
