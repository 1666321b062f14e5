import { cached } from '@/lib/basics/cached';
import { grouped } from '@/lib/basics/grouped';
import { dayOf, everyDayOf, weekdayOf, type Day, type Stamp } from '@/lib/basics/time';
import type { DefaultTagId } from '@/lib/diary/defaultTags';
import { isScheduled } from '@/lib/diary/records';
import type { DiaryRecord } from '@/lib/diary/shape';
import type { MonthSpending } from './month';
import { sumOf } from './totals';

type Pattern = {
  total: number;
  /** What has been spent so far, over the days so far. Unknown until one such day has come. */
  perDay?: number;
};
type Patterns = Record<'alone' | 'withOthers' | 'weekend' | 'weekday', Pattern>;

const ALONE: DefaultTagId = 'alone';
const OTHERS: DefaultTagId[] = ['friends', 'partner', 'family', 'coworkers'];

function companyOf({ tagIds }: DiaryRecord): keyof Patterns | undefined {
  if (OTHERS.some((id) => tagIds.includes(id))) return 'withOthers';
  return tagIds.includes(ALONE) ? 'alone' : undefined;
}

const partOfWeek = (day: Day): keyof Patterns => ([0, 6].includes(weekdayOf(day)) ? 'weekend' : 'weekday');

const byPattern = cached((records: readonly DiaryRecord[]) => {
  const groups = grouped(records, companyOf);
  // A day at a time, since a weekday costs a Date.
  for (const [day, own] of grouped(records, (record) => dayOf(record.occurredAt))) {
    const part = partOfWeek(day);
    groups.set(part, (groups.get(part) ?? []).concat(own));
  }
  return groups;
});

export function patternsOf({ month, records }: MonthSpending, now: Stamp): Patterns {
  const today = dayOf(now);
  const daysSoFar = everyDayOf(month).filter((day) => day <= today);
  const weekSoFar = grouped(daysSoFar, partOfWeek);

  function pattern(name: keyof Patterns, days: readonly Day[] = []): Pattern {
    const own = byPattern(records).get(name) ?? [];
    const spent = sumOf(own.filter((record) => !isScheduled(record, now)));
    return { total: sumOf(own), perDay: days.length > 0 ? Math.round(spent / days.length) : undefined };
  }

  return {
    alone: pattern('alone', daysSoFar),
    withOthers: pattern('withOthers', daysSoFar),
    weekend: pattern('weekend', weekSoFar.get('weekend')),
    weekday: pattern('weekday', weekSoFar.get('weekday')),
  };
}
