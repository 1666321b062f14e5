import { useState, type ReactNode } from 'react';
import { ClockRow } from '@/components/kit/ClockRow';
import { Panel } from '@/components/kit/Panel';
import { PillButton } from '@/components/kit/PillButton';
import { Sheet } from '@/components/kit/Sheet';
import type { Day } from '@/lib/basics/time';

type Props = { initialDay: Day; onChoose(day: Day): void; onClose(): void };

export function DaySheet({ initialDay, onChoose, onClose }: Props): ReactNode {
  const [day, setDay] = useState(initialDay);
  return (
    <Sheet title="Choose a day" onClose={onClose}>
      <Panel>
        <ClockRow mode="date" label="Day" value={day} onChange={setDay} />
      </Panel>
      <PillButton
        mode="contained"
        label="Show its photos"
        onPress={() => {
          onClose();
          onChoose(day);
        }}
      />
    </Sheet>
  );
}
