import { cached } from '@/lib/basics/cached';
import { dayOf, monthOf, type Day } from '@/lib/basics/time';
import { pageOf } from '@/lib/diary/records';
import type { Diary, DiaryRecord, MonthPage } from '@/lib/diary/shape';

/** A month's records by day, newest first. */
export const daysOf = cached((page: MonthPage): ReadonlyMap<Day, readonly DiaryRecord[]> => {
  const days = new Map<Day, DiaryRecord[]>();
  for (const record of page.records) {
    const day = dayOf(record.occurredAt);
    const records = days.get(day);
    if (records) records.push(record);
    else days.set(day, [record]);
  }
  return days;
});

const NO_RECORDS: readonly DiaryRecord[] = [];

export function recordsOn(diary: Diary, day: Day): readonly DiaryRecord[] {
  const page = pageOf(diary, monthOf(day));
  return (page && daysOf(page).get(day)) ?? NO_RECORDS;
}
