import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Panel } from '@/components/kit/Panel';
import { useShowMoney, useToday } from '@/hooks/useDiary';
import { dateLabel } from '@/lib/basics/timeLabels';
import { GUTTER, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import type { SpareLine, SpareMoney } from '@/lib/views/spareMoney';
import { BreakdownLine } from './BreakdownLine';

const LONG_FIGURE = 14;

const toCome = ({ charges }: SpareLine): string =>
  charges.length > 0 ? 'Still to come this month' : 'None left this month';

type Props = { spare: SpareMoney };

/** The result over the sum that gives it. One below zero looks like any other. */
export function Breakdown({ spare }: Props): ReactNode {
  const today = useToday();
  const { currency, card, recurring, instalments } = spare;
  const result = useShowMoney()({ amount: spare.result, currency });
  return (
    <Panel>
      <View accessible testID="spare-result" style={styles.result}>
        <Copy variant="small" tone="muted">
          Spare now
        </Copy>
        <Copy
          variant={result.length > LONG_FIGURE ? 'title' : 'display'}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        >
          {result}
        </Copy>
      </View>
      <BreakdownLine label="Balances" amount={spare.held} currency={currency} />
      <BreakdownLine
        label="Credit card"
        detail={`${dateLabel(card.from, today)} – ${dateLabel(today, today)}`}
        amount={-card.total}
        currency={currency}
      />
      <BreakdownLine
        label="Recurring items"
        detail={toCome(recurring)}
        amount={-recurring.total}
        currency={currency}
        charges={recurring.charges}
      />
      <BreakdownLine
        label="Instalments"
        detail={toCome(instalments)}
        amount={-instalments.total}
        currency={currency}
        charges={instalments.charges}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ result: { alignItems: 'center', gap: 2, padding: GUTTER } });
