import type { ReactNode } from 'react';
import { useShowMoney } from '@/hooks/useDiary';
import type { DayLine, RecordLine } from '@/lib/views/timeline';
import { DayHeading } from './DayHeading';
import { RecordRow } from './RecordRow';

type Props = { line: DayLine | RecordLine; height: number; isNew?: boolean };

/** Hands a line over as plain values, so that one that has not changed is not drawn again. */
export function Line({ line, height, isNew = false }: Props): ReactNode {
  const show = useShowMoney();
  if (line.kind === 'record') {
    return (
      <RecordRow
        record={line.record}
        isFirst={line.isFirst}
        isLast={line.isLast}
        isNew={isNew}
        height={height}
      />
    );
  }
  const totals = line.totals.map(show).join('\n');
  return <DayHeading day={line.day} totals={totals} hasScheduled={line.hasScheduled} height={height} />;
}
