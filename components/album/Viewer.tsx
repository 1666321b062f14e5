import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGestures } from '@/components/gestures/useGestures';
import { Copy } from '@/components/kit/Copy';
import { BackHeader } from '@/components/kit/Header';
import { RoundButton } from '@/components/kit/RoundButton';
import { Screen } from '@/components/kit/Screen';
import { Waiting } from '@/components/kit/Waiting';
import { RatingChoice } from '@/components/record/RatingChoice';
import { useViewing } from '@/hooks/useAlbum';
import { useRate } from '@/hooks/useRate';
import { groupDigits } from '@/lib/basics/text';
import { GAP, GUTTER } from '@/lib/look/metrics';
import { EditButton } from './EditButton';
import { EmptyAlbum } from './EmptyAlbum';
import { RecordCard } from './RecordCard';

type Props = { albumId: string; recordId: string | undefined };

/** An album one record at a time, starting from `recordId`. */
export function Viewer({ albumId, recordId }: Props): ReactNode {
  const gestures = useGestures();
  const viewing = useViewing(albumId, recordId);
  const rate = useRate();
  if (!viewing) return <EmptyAlbum />;

  const { album, place, recordAt, turnTo } = viewing;
  const { id, rating } = recordAt(place);
  const controls = (
    <View style={styles.controls}>
      <RatingChoice rating={rating} onChange={(chosen) => void rate(id, chosen)} />
      <View style={styles.steps}>
        <RoundButton
          look="outlined"
          icon="chevron-left"
          label="Previous record"
          disabled={place === 0}
          onPress={() => turnTo(place - 1)}
        />
        <Copy variant="label" tone="muted" aria-live="polite">
          {[place + 1, album.count].map((number) => groupDigits(String(number), ',')).join(' of ')}
        </Copy>
        <RoundButton
          look="outlined"
          icon="chevron-right"
          label="Next record"
          disabled={place === album.count - 1}
          onPress={() => turnTo(place + 1)}
        />
      </View>
    </View>
  );

  return (
    <Screen header={<BackHeader title={album.name} trailing={<EditButton id={id} />} />} footer={controls}>
      {gestures ? (
        <gestures.SwipePages
          place={place}
          count={album.count}
          onTurn={turnTo}
          renderPage={(near) => (
            <View style={styles.page}>
              <RecordCard record={recordAt(near)} fit="contain" />
            </View>
          )}
        />
      ) : (
        <Waiting />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingHorizontal: GUTTER, paddingBottom: GAP },
  controls: { flex: 1, alignItems: 'center', gap: 4 },
  steps: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
