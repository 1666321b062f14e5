import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { RoundButton } from '@/components/kit/RoundButton';
import { openDayPhotos } from '@/hooks/navigation';
import { useToday } from '@/hooks/useDiary';
import type { Day } from '@/lib/basics/time';
import { dayLabel } from '@/lib/basics/timeLabels';
import { GUTTER } from '@/lib/look/metrics';

type Props = {
  day: Day;
  /** One line for each currency. */
  totals: string;
  hasScheduled: boolean;
  height: number;
};

export const DayHeading = memo(function DayHeading({ day, totals, hasScheduled, height }: Props): ReactNode {
  const label = dayLabel(day, useToday());
  return (
    <View testID={`day-${day}`} style={[styles.heading, { height }]}>
      <Copy
        role="heading"
        aria-level={2}
        variant="label"
        tone={totals ? 'text' : 'muted'}
        numberOfLines={1}
        style={styles.day}
      >
        {label}
      </Copy>
      <View>
        <Copy variant="label" style={styles.totals}>
          {totals}
        </Copy>
        {hasScheduled && (
          <Copy variant="caption" tone="muted" style={styles.totals}>
            includes scheduled
          </Copy>
        )}
      </View>
      <RoundButton
        look="outlined"
        size={32}
        icon="plus"
        label={`Add to ${label}`}
        onPress={() => openDayPhotos(day)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: GUTTER + 4,
    paddingRight: GUTTER - 6,
  },
  day: { flex: 1 },
  totals: { textAlign: 'right' },
});
