import { cached } from '@/lib/basics/cached';
import { dayOf, monthOf, shiftDay, type Stamp } from '@/lib/basics/time';
import { isScheduled } from '@/lib/diary/records';
import type { Diary, DiaryRecord, MonthPage } from '@/lib/diary/shape';

export type DeckFilter = 'unrated' | 'all';
export type DeckEnding = 'lastCardPassed' | 'allRated' | 'noRecords';

export type Deck = {
  /** The top card and the one under it. */
  cards: DiaryRecord[];
  count: number;
  /** Why the deck is empty, if it is. */
  ending?: DeckEnding;
};

const CARDS_IN_SIGHT = 2;
/** Wall clocks differ by 26 hours at most, so nothing dated earlier than this can be scheduled. */
const CLOCK_SPREAD_DAYS = 2;

const unratedOf = cached((page: MonthPage) => page.records.filter((record) => record.rating === 'none'));

function deal(diary: Diary, now: Stamp, filter: DeckFilter, passed: readonly DiaryRecord[]): Deck {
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

/** Recap's past records, newest first, without those that were `passed` in this round. */
export function deckOf(diary: Diary, now: Stamp, filter: DeckFilter, passed: readonly DiaryRecord[]): Deck {
  const deck = deal(diary, now, filter, passed);
  if (deck.count > 0) return deck;
  if (deal(diary, now, filter, []).count > 0) return { ...deck, ending: 'lastCardPassed' };
  return { ...deck, ending: deal(diary, now, 'all', []).count > 0 ? 'allRated' : 'noRecords' };
}
