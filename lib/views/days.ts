import { cached } from '@/lib/basics/cached';
import { grouped } from '@/lib/basics/grouped';
import type { Money } from '@/lib/basics/money';
import { compareInstants, dayOf, monthOf, type Day, type Stamp } from '@/lib/basics/time';
import { isScheduled, pageOf } from '@/lib/diary/records';
import type { Diary, DiaryRecord, MonthPage, Settings } from '@/lib/diary/shape';
import { totalsOf } from './totals';

export type DaySummary = { day: Day; totals: Money[]; hasScheduled: boolean };

const listsByNewest = new WeakMap<DiaryRecord, readonly DiaryRecord[]>();

/** A day that a change left alone stays the same list, so that what is cached of it lasts. */
function steadied(records: readonly DiaryRecord[]): readonly DiaryRecord[] {
  const known = listsByNewest.get(records[0]!);
  if (known?.length === records.length && known.every((record, index) => record === records[index]))
    return known;
  listsByNewest.set(records[0]!, records);
  return records;
}

/** A month's records by day, newest first. */
export const daysOf = cached((page: MonthPage): ReadonlyMap<Day, readonly DiaryRecord[]> => {
  const days = grouped(page.records, (record) => dayOf(record.occurredAt));
  return new Map(Array.from(days, ([day, records]) => [day, steadied(records)]));
});

const NO_RECORDS: readonly DiaryRecord[] = [];

export function recordsOn(diary: Diary, day: Day): readonly DiaryRecord[] {
  const page = pageOf(diary, monthOf(day));
  return (page && daysOf(page).get(day)) ?? NO_RECORDS;
}

const dayTotals = cached(({ defaultCurrency }: Settings) =>
  cached((records: readonly DiaryRecord[]) => totalsOf(records, defaultCurrency)),
);

/** By the moment, which on a day of travel need not be the latest wall clock. */
const latestOf = cached(
  (records: readonly DiaryRecord[]): DiaryRecord | undefined =>
    records.slice().sort((a, b) => compareInstants(b.occurredAt, a.occurredAt))[0],
);

export function summaryOf(diary: Diary, day: Day, now: Stamp): DaySummary {
  const records = recordsOn(diary, day);
  const latest = latestOf(records);
  return {
    day,
    totals: dayTotals(diary.settings)(records),
    hasScheduled: !!latest && isScheduled(latest, now),
  };
}
