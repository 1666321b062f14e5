import { everyDayOf, weekdayOf, type Month, type Stamp } from '@/lib/basics/time';
import type { Diary } from '@/lib/diary/shape';
import { summaryOf, type DaySummary } from './days';

/** Seven places; those outside the month are empty. */
type Week = (DaySummary | undefined)[];

/** A month's days in weeks that start on `firstWeekday`, where 0 is Sunday. */
export function calendarOf(diary: Diary, month: Month, now: Stamp, firstWeekday: number): Week[] {
  const days = everyDayOf(month).map((day) => summaryOf(diary, day, now));
  const lead = (weekdayOf(`${month}-01`) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, place) => days[week * 7 + place - lead]),
  );
}
