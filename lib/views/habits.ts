import { compareText, foldText } from '@/lib/basics/text';
import { compareInstants } from '@/lib/basics/time';
import { recordDifference } from '@/lib/diary/difference';
import type { Diary, DiaryRecord } from '@/lib/diary/shape';

/** The records that share a name and a set of tags, oldest first, scheduled ones included. */
export type Habit = { key: string; foldedName: string; members: DiaryRecord[] };

// The index follows the diary that it was last given, so a save costs one record and not all of them.
let indexedMonths: Diary['months'] = [];
const habits = new Map<string, Habit>();

export function oldestFirst(a: DiaryRecord, b: DiaryRecord): number {
  return compareInstants(a.occurredAt, b.occurredAt) || compareText(a.createdAt, b.createdAt);
}

export function habitKey(record: DiaryRecord, foldedName: string = foldText(record.name ?? '')): string {
  return `${record.tagIds.slice().sort().join()}\n${foldedName}`;
}

function counts(record: DiaryRecord): boolean {
  return record.kind === 'normal' && record.tagIds.length > 0;
}

function leave(record: DiaryRecord): void {
  const key = habitKey(record);
  const members = habits.get(key)?.members ?? [];
  members.splice(members.lastIndexOf(record), 1);
  if (members.length === 0) habits.delete(key);
}

function join(record: DiaryRecord, foldedName: string): void {
  const key = habitKey(record, foldedName);
  const members = habits.get(key)?.members;
  if (!members) {
    habits.set(key, { key, foldedName, members: [record] });
    return;
  }
  let place = members.length;
  for (; place > 0 && oldestFirst(members[place - 1]!, record) > 0; place--)
    members[place] = members[place - 1]!;
  members[place] = record;
}

/** Every habit of the diary by key. Valid until it is called with another diary. */
export function habitsOf(diary: Diary): ReadonlyMap<string, Habit> {
  const { removed, added } = recordDifference(indexedMonths, diary.months);
  indexedMonths = diary.months;
  removed.filter(counts).forEach(leave);

  // Names repeat, and folding is the dear part of a key.
  const folded = new Map<string, string>();
  for (const record of added.filter(counts).reverse()) {
    const name = record.name ?? '';
    if (!folded.has(name)) folded.set(name, foldText(name));
    join(record, folded.get(name)!);
  }
  return habits;
}
