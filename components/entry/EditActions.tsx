import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/kit/Chip';
import type { Change } from '@/lib/diary/change';
import { GUTTER } from '@/lib/look/metrics';
import { DeleteQuestion } from './DeleteQuestion';

type Props = { id: string; payments: number; isInstance: boolean; onRemove(removal: Change): void };

/** What can be done with a record besides changing it. */
export const EditActions = memo(function EditActions({ onRemove, ...record }: Props): ReactNode {
  const [isAsking, setAsking] = useState(false);
  return (
    <View style={styles.row}>
      <Chip
        icon="repeat"
        text="Same again"
        onPress={() => router.replace({ pathname: '/entry', params: { like: record.id } })}
      />
      <Chip icon="trash-can-outline" text="Delete" onPress={() => setAsking(true)} />
      {isAsking && (
        <DeleteQuestion
          {...record}
          onCancel={() => setAsking(false)}
          onRemove={(removal) => {
            setAsking(false);
            onRemove(removal);
          }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingBottom: 6,
  },
});
