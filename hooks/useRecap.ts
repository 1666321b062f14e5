import { useMemo, useState } from 'react';
import type { DiaryRecord, Rating } from '@/lib/diary/shape';
import { deckOf, type Deck, type DeckFilter } from '@/lib/views/deck';
import { useRate } from './useRate';
import { useDiaryInFront } from './useSeenDiary';

type Round = { filter: DeckFilter; passed: readonly DiaryRecord[] };

type Recap = Deck & {
  filter: DeckFilter;
  deal(filter: DeckFilter): void;
  skip(record: DiaryRecord): void;
  /** False if the rating could not be saved, and the card stays. */
  mark(record: DiaryRecord, rating: Rating): Promise<boolean>;
};

export function useRecap(): Recap {
  const { diary, now } = useDiaryInFront();
  const rate = useRate();
  const [{ filter, passed }, setRound] = useState<Round>({ filter: 'unrated', passed: [] });
  const deck = useMemo(() => deckOf(diary, now, filter, passed), [diary, now, filter, passed]);

  function skip(record: DiaryRecord): void {
    setRound((round) => ({ ...round, passed: [...round.passed, record] }));
  }

  return {
    ...deck,
    filter,
    deal: (chosen) => setRound({ filter: chosen, passed: [] }),
    skip,
    async mark(record, rating) {
      const isSaved = await rate(record.id, rating);
      // The unrated deck loses the record by itself, and takes it back if its rating is cleared.
      if (isSaved && filter === 'all') skip(record);
      return isSaved;
    },
  };
}
