import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { PillButton } from '@/components/kit/PillButton';
import { openEntry } from '@/hooks/navigation';
import type { DeckEnding } from '@/lib/views/deck';

type Props = { ending: DeckEnding; onStartAgain(): void; onShowAll(): void };

export function EmptyDeck({ ending, onStartAgain, onShowAll }: Props): ReactNode {
  switch (ending) {
    case 'noRecords':
      return (
        <BlankSlate
          icon="cards-outline"
          title="Nothing to look back on yet"
          text="Past records come here one by one, to be marked satisfied or regretted."
        >
          <PillButton mode="contained" label="Add record" onPress={openEntry} />
        </BlankSlate>
      );
    case 'allRated':
      return (
        <BlankSlate
          icon="cards-outline"
          title="No unrated records"
          text="A rating can be changed at any time."
        >
          <PillButton label="Show all records" onPress={onShowAll} />
        </BlankSlate>
      );
    case 'lastCardPassed':
      return (
        <BlankSlate
          icon="cards-outline"
          title="That was the last one"
          text="Any that you skipped are as they were."
        >
          <PillButton label="Start again" onPress={onStartAgain} />
        </BlankSlate>
      );
  }
}
