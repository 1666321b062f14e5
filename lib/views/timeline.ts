import { cached } from '@/lib/basics/cached';
import { dayOf, monthOf, type Day, type Stamp } from '@/lib/basics/time';
import { onlyIn } from '@/lib/diary/difference';
import { isScheduled } from '@/lib/diary/records';
import type { Diary, DiaryRecord } from '@/lib/diary/shape';
import { daysOf, recordsOn, summaryOf, type DaySummary } from './days';
import { lastSevenDays } from './recent';

export type DayLine = DaySummary & { kind: 'day'; key: string };
export type RecordLine = {
  kind: 'record';
  key: string;
  record: DiaryRecord;
  isFirst: boolean;
  isLast: boolean;
};
export type FoldLine = { kind: 'fold'; key: string; count: number; isOpen: boolean };
export type TimelineLine = DayLine | RecordLine | FoldLine | { kind: 'earlier'; key: string };

export type TimelineExtent = {
  isScheduledOpen: boolean;
  /** Older days are left unread once there are this many lines… */
  minLines: number;
  /** …and this day has been reached. */
  through?: Day;
};

const recordLines = cached((records: readonly DiaryRecord[]) =>
  records.map((record, index): RecordLine => ({
    kind: 'record',
    key: record.id,
    record,
    isFirst: index === 0,
    isLast: index === records.length - 1,
  })),
);

/** A day's heading and its records. */
export function dayLines(diary: Diary, day: Day, now: Stamp): (DayLine | RecordLine)[] {
  return [{ kind: 'day', key: day, ...summaryOf(diary, day, now) }, ...recordLines(recordsOn(diary, day))];
}

function scheduledLines(diary: Diary, now: Stamp, isOpen: boolean): TimelineLine[] {
  const later = diary.months
    .filter((page) => page.month >= monthOf(now))
    .flatMap((page) => [...daysOf(page)])
    .filter(([day]) => day > dayOf(now));
  // After a flight west, a purchase that has been made can lie on tomorrow's date.
  const folded = later.filter(([, records]) => records.every((record) => isScheduled(record, now)));
  const count = folded.reduce((sum, [, records]) => sum + records.length, 0);
  const lines = (isOpen ? later : onlyIn(later, folded)).flatMap(([day]) => dayLines(diary, day, now));
  return count === 0 ? lines : [{ kind: 'fold', key: 'scheduled', count, isOpen }, ...lines];
}

/** The top of the Timeline, as far down as it is wanted: its cost does not grow with the diary. */
export function timelineOf(
  diary: Diary,
  now: Stamp,
  { isScheduledOpen, minLines, through = dayOf(now) }: TimelineExtent,
): { lines: TimelineLine[]; hasMore: boolean } {
  const week = lastSevenDays(dayOf(now));
  const weekStart = week.at(-1)!;
  const lines = scheduledLines(diary, now, isScheduledOpen);
  lines.push(...week.flatMap((day) => dayLines(diary, day, now)), { kind: 'earlier', key: 'earlier' });

  for (const page of diary.months) {
    for (const day of daysOf(page).keys()) {
      if (day >= weekStart) continue;
      if (lines.length >= minLines && day < through) return { lines, hasMore: true };
      lines.push(...dayLines(diary, day, now));
    }
  }
  return { lines, hasMore: false };
}
