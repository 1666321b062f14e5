import { cached } from '@/lib/basics/cached';
import { dayOf, monthOf, shiftDay, type Stamp } from '@/lib/basics/time';
import { isScheduled } from '@/lib/diary/records';
import type { Diary, DiaryRecord, MonthPage } from '@/lib/diary/shape';

export type DeckFilter = 'unrated' | 'all';

/** The top card with the one under it, and the size of the whole deck. */
export type Deck = { cards: DiaryRecord[]; count: number };

const CARDS_IN_SIGHT = 2;
/** Wall clocks differ by 26 hours at most, so nothing dated earlier than this can be scheduled. */
const CLOCK_SPREAD_DAYS = 2;

const unratedOf = cached((page: MonthPage) => page.records.filter((record) => record.rating === 'none'));

/** Recap's past records, newest first, without those that were `passed` in this round. */
export function deckOf(diary: Diary, now: Stamp, filter: DeckFilter, passed: readonly DiaryRecord[]): Deck {
  const passedIds = new Set(passed.map((record) => record.id));
  const passedMonths = new Set(passed.map((record) => monthOf(record.occurredAt)));
  const firstOpenMonth = monthOf(shiftDay(dayOf(now), -CLOCK_SPREAD_DAYS));
  const deck: Deck = { cards: [], count: 0 };

  for (const page of diary.months) {
    let records = filter === 'all' ? page.records : unratedOf(page);
    if (page.month >= firstOpenMonth || passedMonths.has(page.month))
      records = records.filter((record) => !passedIds.has(record.id) && !isScheduled(record, now));
    deck.cards.push(...records.slice(0, CARDS_IN_SIGHT - deck.cards.length));
    deck.count += records.length;
  }
  return deck;
}
