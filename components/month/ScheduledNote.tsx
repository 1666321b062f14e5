import type { ReactNode } from 'react';
import { Copy } from '@/components/kit/Copy';
import { useShowMoney } from '@/hooks/useDiary';
import type { MonthSpending } from '@/lib/views/month';

type Props = { spending: MonthSpending };

/** Says how much of a month's total is still to come, if any is. */
export function ScheduledNote({ spending: { scheduled, currency } }: Props): ReactNode {
  const show = useShowMoney();
  if (scheduled === 0) return null;
  return (
    <Copy variant="caption" tone="muted">
      includes {show({ amount: scheduled, currency })} scheduled
    </Copy>
  );
}
