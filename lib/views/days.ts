import { cached } from '@/lib/basics/cached';
import { grouped } from '@/lib/basics/grouped';
import type { Money } from '@/lib/basics/money';
import { dayOf, daysIn, monthOf, shiftDay, type Day, type Month, type Stamp } from '@/lib/basics/time';
import { isScheduled, pageOf } from '@/lib/diary/records';
import type { Diary, DiaryRecord, MonthPage } from '@/lib/diary/shape';
import { totalsOf } from './totals';

export type DaySummary = { day: Day; totals: Money[]; hasScheduled: boolean };

/** A month's records by day, newest first. */
export const daysOf = cached((page: MonthPage): ReadonlyMap<Day, readonly DiaryRecord[]> =>
  grouped(page.records, (record) => dayOf(record.occurredAt)),
);

const NO_RECORDS: readonly DiaryRecord[] = [];

export function recordsOn(diary: Diary, day: Day): readonly DiaryRecord[] {
  const page = pageOf(diary, monthOf(day));
  return (page && daysOf(page).get(day)) ?? NO_RECORDS;
}

export function summaryOf(diary: Diary, day: Day, now: Stamp): DaySummary {
  const records = recordsOn(diary, day);
  const totals = totalsOf(records, diary.settings.defaultCurrency);
  return { day, totals, hasScheduled: records.some((record) => isScheduled(record, now)) };
}

export function everyDayOf(month: Month): Day[] {
  return Array.from({ length: daysIn(month) }, (_, index) => shiftDay(`${month}-01`, index));
}
