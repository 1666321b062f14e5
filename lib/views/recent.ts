import { monthOf, shiftDay, shiftMonth, type Day } from '@/lib/basics/time';
import { pageOf } from '@/lib/diary/records';
import type { Diary } from '@/lib/diary/shape';
import { recordsOn } from './days';

/** Today and the six days before it. */
export function lastSevenDays(today: Day): Day[] {
  return Array.from({ length: 7 }, (_, ago) => shiftDay(today, -ago));
}

/** Whether the newest months of a diary hold all of its last seven days. */
export function reachesPastLastWeek({ months }: Diary, today: Day): boolean {
  return months.some((page) => page.month <= monthOf(lastSevenDays(today).at(-1)!));
}

/** The currencies used in the last seven days, the latest first. */
export function recentCurrencies(diary: Diary, today: Day): string[] {
  const records = lastSevenDays(today).flatMap((day) => recordsOn(diary, day));
  return [...new Set(records.map((record) => record.currency))];
}

/** The library photos that records around a day were made from. */
export function assetsUsedNear(diary: Diary, day: Day): Set<string | undefined> {
  const photos = [-1, 0, 1].flatMap((step) => pageOf(diary, shiftMonth(monthOf(day), step))?.photos ?? []);
  return new Set(photos.map((photo) => photo.assetId));
}
