import type { Revision } from './change';
import { onlyIn, recordDifference } from './difference';
import { findRecord, photoOf, replaceRecords } from './records';
import { withLivingStickers, withLivingTags } from './references';
import type { Diary } from './shape';

function revertList<Item extends { id: string }>(
  current: readonly Item[],
  before: readonly Item[],
  after: readonly Item[],
): readonly Item[] {
  const returning = onlyIn(before, after);
  const leaving = new Set([...onlyIn(after, before), ...returning].map((item) => item.id));
  return [...current.filter((item) => !leaving.has(item.id)), ...returning];
}

/** Takes back what a revision did to records and plans, and keeps whatever else has changed since. */
export function revert(diary: Diary, { before, after }: Revision): Diary {
  const { removed, added } = recordDifference(before.months, after.months);
  const leaving = added.flatMap(({ id }) => findRecord(diary, id) ?? []);
  const returning = removed.map((record) => ({
    record: withLivingTags(diary, record),
    photo: withLivingStickers(diary, photoOf(before, record)),
  }));
  return {
    ...replaceRecords(diary, leaving, returning),
    instalments: revertList(diary.instalments, before.instalments, after.instalments),
    recurring: revertList(diary.recurring, before.recurring, after.recurring).map((item) =>
      withLivingTags(diary, item),
    ),
  };
}
