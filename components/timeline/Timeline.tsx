import { useState, type ReactNode } from 'react';
import { DaySheet } from '@/components/dayPhotos/DaySheet';
import { Screen } from '@/components/kit/Screen';
import { Dock } from '@/components/sameAgain/Dock';
import { openDayPhotos } from '@/hooks/navigation';
import { useToday } from '@/hooks/useDiary';
import { shiftDay } from '@/lib/basics/time';
import { TimelineList } from './TimelineList';

type Props = { headerAction?: ReactNode };

export function Timeline({ headerAction }: Props): ReactNode {
  const today = useToday();
  const [isChoosingDay, setChoosingDay] = useState(false);
  return (
    <Screen isTab floating={<Dock />}>
      <TimelineList headerAction={headerAction} onEarlierDay={() => setChoosingDay(true)} />
      {isChoosingDay && (
        <DaySheet
          initialDay={shiftDay(today, -7)}
          onChoose={openDayPhotos}
          onClose={() => setChoosingDay(false)}
        />
      )}
    </Screen>
  );
}
