import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { PillButton } from '@/components/kit/PillButton';
import { ScrollScreen } from '@/components/kit/ScrollScreen';
import { openEntry } from '@/hooks/navigation';
import { useDiaryPart } from '@/hooks/useDiary';
import { compareText } from '@/lib/basics/text';
import { ItemCard } from './ItemCard';

export function RecurringList(): ReactNode {
  const items = [...useDiaryPart((diary) => diary.recurring)];
  items.sort((a, b) => a.dayOfMonth - b.dayOfMonth || compareText(a.name, b.name));
  return (
    <ScrollScreen title="Recurring items">
      {items.map((item) => (
        <ItemCard key={item.id} item={item} />
      ))}
      {items.length === 0 && (
        <BlankSlate
          icon="repeat"
          title="No recurring items yet"
          text="Record rent or a subscription once, with Repeat monthly turned on under More. Each later month is then recorded on its day."
        >
          <PillButton mode="contained" label="Add record" onPress={openEntry} />
        </BlankSlate>
      )}
    </ScrollScreen>
  );
}
