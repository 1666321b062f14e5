import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Panel } from '@/components/kit/Panel';
import { ScheduledNote } from '@/components/month/ScheduledNote';
import { useScheme } from '@/hooks/useColors';
import { useShowMoney } from '@/hooks/useDiary';
import type { Tag, TagGroup } from '@/lib/diary/shape';
import { CHART_COLORS } from '@/lib/look/chartColors';
import type { MonthSpending } from '@/lib/views/month';
import { slicesOf } from '@/lib/views/slices';
import { UNTAGGED } from '@/lib/views/titles';
import { BarRow } from './BarRow';
import { Donut } from './Donut';

type Props = { spending: MonthSpending; tags: readonly Tag[]; group: TagGroup };

/** A month by the tags of one group: the donut above its ranked rows. */
export const Segment = memo(function Segment({ spending, tags, group }: Props): ReactNode {
  const show = useShowMoney();
  const { ranks, untagged } = CHART_COLORS[useScheme()];
  const { records, total, currency } = spending;
  const rows = slicesOf(records, tags, group).map(({ tag, amount, percent }, rank) => ({
    name: tag?.name ?? UNTAGGED,
    figure: show({ amount, currency }),
    note: `${percent || '<1'}%`,
    share: amount / total,
    color: tag ? ranks[rank % ranks.length]! : untagged,
  }));
  return (
    <>
      <View style={styles.chart}>
        <Donut total={show({ amount: total, currency })} arcs={rows} />
        <ScheduledNote spending={spending} />
        {total === 0 && <Copy tone="muted">All of it was paid back.</Copy>}
      </View>
      {total > 0 && (
        <Panel>
          {rows.map((row, rank) => (
            <BarRow key={rank} testID="slice" {...row} />
          ))}
        </Panel>
      )}
    </>
  );
});

const styles = StyleSheet.create({ chart: { alignItems: 'center', gap: 8, paddingVertical: 4 } });
