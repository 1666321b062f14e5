import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { useShowMoney, useTags, useToday } from '@/hooks/useDiary';
import { dayLabel } from '@/lib/basics/timeLabels';
import { GAP } from '@/lib/look/metrics';
import type { Charge } from '@/lib/views/spareMoney';
import { titleOf } from '@/lib/views/titles';

type Props = {
  label: string;
  detail?: string;
  amount: number;
  currency: string;
  charges?: readonly Charge[];
};

/** One term of the sum, over what it is made of. */
export function BreakdownLine({ label, detail, amount, currency, charges = [] }: Props): ReactNode {
  const show = useShowMoney();
  const tags = useTags();
  const today = useToday();
  return (
    <View accessible testID={`spare-${label}`} style={styles.line}>
      <View style={[styles.row, styles.wrapping]}>
        <Copy>{label}</Copy>
        <Copy variant="strong">{show({ amount, currency })}</Copy>
      </View>
      {detail && (
        <Copy variant="caption" tone="muted">
          {detail}
        </Copy>
      )}
      {charges.map((charge) => (
        <View key={charge.id} style={styles.row}>
          <Copy variant="caption" numberOfLines={1} style={styles.title}>
            {dayLabel(charge.day, today)} · {titleOf(tags, charge)}
          </Copy>
          <Copy variant="caption">{show({ amount: charge.amount, currency })}</Copy>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: 2, paddingHorizontal: 14, paddingVertical: 10 },
  row: { flexDirection: 'row', justifyContent: 'space-between', columnGap: GAP },
  wrapping: { flexWrap: 'wrap' },
  title: { flexShrink: 1 },
});
