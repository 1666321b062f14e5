import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { RecordSummary } from '@/components/record/RecordSummary';
import { openRecord } from '@/hooks/navigation';
import { themedStyles } from '@/hooks/useColors';
import { useIsScheduled, useMoneyStyle, usePhotoOf } from '@/hooks/useDiary';
import type { DiaryRecord } from '@/lib/diary/shape';
import { GUTTER, RADIUS } from '@/lib/look/metrics';
import { figuresOf } from '@/lib/views/figures';

type Props = { record: DiaryRecord; height: number; isFirst: boolean; isLast: boolean; isNew: boolean };

/** One row of a day's card. The first and the last draw its ends, so that a list can hold single rows. */
export const RecordRow = memo(function RecordRow({
  record,
  height,
  isFirst,
  isLast,
  isNew,
}: Props): ReactNode {
  const styles = useStyles();
  const marks = useIsScheduled(record) ? ['Scheduled'] : [];
  return (
    <View
      testID="record-row"
      style={[styles.row, isFirst && styles.first, isLast && styles.last, isNew && styles.landed, { height }]}
    >
      <RecordSummary
        record={record}
        photo={usePhotoOf(record)}
        marks={marks}
        {...figuresOf(record, useMoneyStyle())}
        onPress={() => openRecord(record.id)}
      />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    marginHorizontal: GUTTER,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outline,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: {
    borderBottomColor: colors.outline,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
  landed: { backgroundColor: colors.outline },
}));
