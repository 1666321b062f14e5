import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Panel } from '@/components/kit/Panel';
import { useScheme } from '@/hooks/useColors';
import { useShowMoney } from '@/hooks/useDiary';
import type { Stamp } from '@/lib/basics/time';
import { CHART_COLORS } from '@/lib/look/chartColors';
import { GAP, GUTTER } from '@/lib/look/metrics';
import type { MonthSpending } from '@/lib/views/month';
import { patternsOf } from '@/lib/views/patterns';
import { BarRow } from './BarRow';

const NAMES = { alone: 'Alone', withOthers: 'With others', weekend: 'Weekend', weekday: 'Weekday' };
const PAIRS = [
  ['alone', 'withOthers'],
  ['weekend', 'weekday'],
] as const;

type Props = { spending: MonthSpending; now: Stamp };

/** Alone beside with others, and weekend beside weekday. */
export const PatternCard = memo(function PatternCard({ spending, now }: Props): ReactNode {
  const show = useShowMoney();
  const { ranks } = CHART_COLORS[useScheme()];
  const { currency, scheduled } = spending;
  const patterns = patternsOf(spending, now);
  return (
    <Panel>
      <View style={styles.heading}>
        <Copy role="heading" aria-level={2} variant="label" tone="muted">
          Patterns
        </Copy>
        {scheduled > 0 && (
          <Copy variant="caption" tone="muted">
            Totals include what is scheduled. Averages cover the days so far.
          </Copy>
        )}
      </View>
      {PAIRS.map((pair) => (
        <View key={pair[0]} style={styles.pair}>
          {pair.map((side, index) => {
            const { total, perDay } = patterns[side];
            return (
              <BarRow
                key={side}
                testID="pattern"
                name={NAMES[side]}
                figure={show({ amount: total, currency })}
                note={perDay === undefined ? undefined : `${show({ amount: perDay, currency })} a day`}
                share={total && total / (patterns[pair[0]].total + patterns[pair[1]].total)}
                color={ranks[index]!}
              />
            );
          })}
        </View>
      ))}
    </Panel>
  );
});

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: GUTTER, paddingVertical: GAP },
  pair: { paddingBottom: 4 },
});
