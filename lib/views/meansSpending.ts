import { dayOf, monthOf, shiftDay, type Day, type Stamp } from '@/lib/basics/time';
import type { DefaultTagId } from '@/lib/diary/defaultTags';
import { isScheduled } from '@/lib/diary/records';
import type { Balance, Diary, DiaryRecord } from '@/lib/diary/shape';
import { tagsIn } from '@/lib/diary/tags';
import { partsOf } from './slices';

const DRAWN_BY: Record<Balance['means'], DefaultTagId[]> = {
  cash: ['cash'],
  bank: ['debit', 'transfer'],
  easypay: ['easypay'],
};

/** Two wall clocks are never further apart than this. */
const ZONE_DAYS = 2;

type Query = { tagIds: readonly string[]; currency: string; from: Day; now: Stamp };

/** The records paid by some means from a day up to now, each with the part of my amount that falls on them. */
export function paidBy(
  diary: Diary,
  { tagIds, currency, from, now }: Query,
): { record: DiaryRecord; part: number }[] {
  const means = tagsIn(diary.tags, 'means');
  const isWanted = (id: string): boolean => tagIds.includes(id);
  const partOf = (record: DiaryRecord): number =>
    partsOf(record, means).reduce(
      (sum, { tag, amount }) => (tag && isWanted(tag.id) ? sum + amount : sum),
      0,
    );
  const counts = (record: DiaryRecord): boolean =>
    record.currency === currency &&
    record.tagIds.some(isWanted) &&
    record.occurredAt >= from &&
    !isScheduled(record, now);

  const lastMonth = monthOf(shiftDay(dayOf(now), ZONE_DAYS));
  return diary.months
    .filter(({ month }) => month >= monthOf(from) && month <= lastMonth)
    .flatMap((page) => page.records.filter(counts))
    .map((record) => ({ record, part: partOf(record) }));
}

/** What has been spent from a balance since it was entered. */
export function spentSince(diary: Diary, { means, currency, updatedAt }: Balance, now: Stamp): number {
  const from = shiftDay(dayOf(updatedAt), -ZONE_DAYS);
  const surelyAfter = shiftDay(dayOf(updatedAt), ZONE_DAYS);
  const entered = Date.parse(updatedAt);
  return paidBy(diary, { tagIds: DRAWN_BY[means], currency, from, now })
    .filter(({ record: { occurredAt } }) => occurredAt >= surelyAfter || Date.parse(occurredAt) > entered)
    .reduce((sum, { part }) => sum + part, 0);
}
