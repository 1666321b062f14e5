import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { ScheduledNote } from '@/components/month/ScheduledNote';
import { useShowMoney } from '@/hooks/useDiary';
import { GAP, GUTTER } from '@/lib/look/metrics';
import type { MonthSpending } from '@/lib/views/month';

type Props = { spending: MonthSpending };

export function MonthTotal({ spending }: Props): ReactNode {
  const show = useShowMoney();
  const hasRecords = spending.records.length > 0;
  return (
    <View accessible testID="month-total" style={styles.total}>
      <View style={styles.row}>
        <Copy tone="muted">{hasRecords ? 'Total' : 'No records in this month'}</Copy>
        {hasRecords && (
          <Copy variant="strong">{show({ amount: spending.total, currency: spending.currency })}</Copy>
        )}
      </View>
      <ScheduledNote spending={spending} />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'flex-end', paddingHorizontal: GUTTER, paddingVertical: GAP },
  row: {
    minHeight: 22,
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
});
