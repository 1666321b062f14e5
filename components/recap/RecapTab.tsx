import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EditButton } from '@/components/album/EditButton';
import { RecordCard } from '@/components/album/RecordCard';
import { useGestures } from '@/components/gestures/useGestures';
import { Copy } from '@/components/kit/Copy';
import { catchSecondTap } from '@/components/kit/DoubleTapShield';
import { Header } from '@/components/kit/Header';
import { PillSelector } from '@/components/kit/PillSelector';
import { Screen } from '@/components/kit/Screen';
import { Waiting } from '@/components/kit/Waiting';
import { useRecap } from '@/hooks/useRecap';
import { counted } from '@/lib/basics/text';
import { GAP, GUTTER, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import type { DeckFilter } from '@/lib/views/deck';
import { Answers, SIDES } from './Answers';
import { EmptyDeck } from './EmptyDeck';

const FILTERS: DeckFilter[] = ['unrated', 'all'];
const FILTER_TITLES = { unrated: 'Unrated', all: 'All' };

export function RecapTab(): ReactNode {
  const gestures = useGestures();
  const { cards, count, filter, ending, deal, skip, mark } = useRecap();
  const [top] = cards;
  return (
    <Screen
      isTab
      header={<Header title="Recap" trailing={top && <EditButton id={top.id} />} />}
      footer={
        gestures &&
        top && (
          <Answers
            onMark={(rating) => {
              catchSecondTap();
              void mark(top, rating);
            }}
            onSkip={() => skip(top)}
          />
        )
      }
    >
      <View style={styles.filter}>
        <PillSelector
          label="Records shown"
          options={FILTERS}
          titles={FILTER_TITLES}
          chosen={filter}
          onChoose={deal}
        />
      </View>
      {ending && (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyDeck ending={ending} onStartAgain={() => deal(filter)} onShowAll={() => deal('all')} />
        </ScrollView>
      )}
      {top && !gestures && <Waiting />}
      {top && gestures && (
        <>
          <gestures.SwipeDeck
            cards={cards}
            renderCard={(record) => <RecordCard record={record} fit="cover" />}
            meanings={{ left: SIDES.left.label, right: SIDES.right.label }}
            onSwipe={(record, side) => mark(record, SIDES[side].rating)}
          />
          <Copy
            variant="caption"
            tone="muted"
            aria-live="polite"
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={styles.count}
          >
            {counted(count, 'record')} left
          </Copy>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: GUTTER, paddingBottom: GAP },
  empty: { flexGrow: 1 },
  count: { textAlign: 'center', paddingTop: 2, paddingBottom: 8 },
});
