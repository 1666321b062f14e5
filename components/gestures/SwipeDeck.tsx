import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SwipeCard, type Side } from './SwipeCard';

type Props<Card> = {
  /** The top one first. */
  cards: readonly Card[];
  renderCard(card: Card): ReactNode;
  meanings: Record<Side, string>;
  onSwipe(card: Card, side: Side): Promise<boolean>;
};

export function SwipeDeck<Card extends { id: string }>({
  cards,
  renderCard,
  meanings,
  onSwipe,
}: Props<Card>): ReactNode {
  return (
    <GestureHandlerRootView style={styles.table}>
      {cards.toReversed().map((card) => (
        <SwipeCard
          key={card.id}
          isTop={card === cards[0]}
          meanings={meanings}
          onSwipe={(side) => onSwipe(card, side)}
        >
          {renderCard(card)}
        </SwipeCard>
      ))}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ table: { flex: 1, overflow: 'hidden' } });
