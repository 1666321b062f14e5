import type { ReactNode } from 'react';
import { PillSelector } from '@/components/kit/PillSelector';
import { StepBar } from '@/components/kit/StepBar';
import { turnToCurrency, turnToMonth } from '@/hooks/useMonth';
import { shiftMonth } from '@/lib/basics/time';
import { monthLabel } from '@/lib/basics/timeLabels';
import type { MonthSpending } from '@/lib/views/month';

type Props = { spending: MonthSpending };

/** The month bar, and the currency switcher in a month that has several. */
export function MonthControls({ spending: { month, currency, currencies } }: Props): ReactNode {
  return (
    <>
      <StepBar
        unit="month"
        text={monthLabel(month)}
        onStep={(step) => turnToMonth(shiftMonth(month, step))}
        jump={{ label: 'go to the current month', onPress: () => turnToMonth(undefined) }}
      />
      {currencies.length > 1 && (
        <PillSelector
          label="Currency shown"
          options={currencies}
          chosen={currency}
          onChoose={turnToCurrency}
        />
      )}
    </>
  );
}
