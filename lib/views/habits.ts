import { compareText, foldText } from '@/lib/basics/text';
import { compareInstants } from '@/lib/basics/time';
import { recordDifference } from '@/lib/diary/difference';
import type { Diary, DiaryRecord } from '@/lib/diary/shape';

/** The records that share a name and a set of tags, latest first, scheduled ones included. */
export type Habit = { key: string; foldedName: string; members: DiaryRecord[]; photoCount: number };

/** `repeated` spares the templates a look at every purchase that was made only once. */
type Habits = { byKey: ReadonlyMap<string, Habit>; repeated: ReadonlySet<Habit> };

// The index follows the diary that it was last given, so a save costs one record and not all of them.
let indexedMonths: Diary['months'] = [];
const byKey = new Map<string, Habit>();
const repeated = new Set<Habit>();

/** Past this many removals, as in a restore, a new index is quicker than mending the old. */
const MOST_TO_MEND = 500;

export function latestFirst(a: DiaryRecord, b: DiaryRecord): number {
  return compareInstants(b.occurredAt, a.occurredAt) || compareText(b.createdAt, a.createdAt);
}

export function habitKey(record: DiaryRecord, foldedName: string = foldText(record.name ?? '')): string {
  return `${record.tagIds.slice().sort().join()}\n${foldedName}`;
}

function counts(record: DiaryRecord): boolean {
  return record.kind === 'normal' && record.tagIds.length > 0;
}

function removeFromIndex(record: DiaryRecord): void {
  const habit = byKey.get(habitKey(record))!;
  habit.members.splice(habit.members.indexOf(record), 1);
  if (record.photoId) habit.photoCount--;
  if (habit.members.length === 1) repeated.delete(habit);
  if (habit.members.length === 0) byKey.delete(habit.key);
}

function addToIndex(record: DiaryRecord, foldedName: string): void {
  const key = habitKey(record, foldedName);
  const habit = byKey.get(key);
  if (!habit) {
    byKey.set(key, { key, foldedName, members: [record], photoCount: record.photoId ? 1 : 0 });
    return;
  }
  if (record.photoId) habit.photoCount++;
  const { members } = habit;
  if (members.length === 1) repeated.add(habit);
  // Reading the diary brings ever older records, and saving mostly the latest.
  if (latestFirst(members[members.length - 1]!, record) <= 0) members.push(record);
  else
    members.splice(
      members.findIndex((member) => latestFirst(member, record) >= 0),
      0,
      record,
    );
}

/** Every habit of the diary. Valid until it is called with another diary. */
export function habitsOf(diary: Diary): Habits {
  const { removed, added } = recordDifference(indexedMonths, diary.months);
  if (removed.length > MOST_TO_MEND) {
    indexedMonths = [];
    byKey.clear();
    repeated.clear();
    return habitsOf(diary);
  }
  indexedMonths = diary.months;
  removed.filter(counts).forEach(removeFromIndex);

  // Names repeat, and folding is the dear part of a key.
  const folded = new Map<string, string>();
  for (const record of added.filter(counts)) {
    const name = record.name ?? '';
    if (!folded.has(name)) folded.set(name, foldText(name));
    addToIndex(record, folded.get(name)!);
  }
  return { byKey, repeated };
}
