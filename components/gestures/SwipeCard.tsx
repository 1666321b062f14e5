import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Copy } from '@/components/kit/Copy';
import { themedStyles } from '@/hooks/useColors';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { GUTTER, RADIUS } from '@/lib/look/metrics';
import { DECISIVE_DISTANCE, GLIDE, sideSwipe } from './sideSwipe';

export type Side = 'left' | 'right';

type Props = {
  isTop: boolean;
  /** The word that shows on the card as it is pulled to a side. */
  meanings: Record<Side, string>;
  /** The card comes back if this resolves to false. */
  onSwipe(side: Side): Promise<boolean>;
  children: ReactNode;
};
type MeaningProps = { side: Side; pull: SharedValue<number>; text: string };

export function SwipeCard({ isTop, meanings, onSwipe, children }: Props): ReactNode {
  const styles = useStyles();
  const width = useColumnWidth();
  const pull = useSharedValue(0);

  async function settle(side: Side): Promise<void> {
    if (!(await onSwipe(side))) pull.set(withTiming(0, GLIDE));
  }

  const swipe = sideSwipe(
    (distance) => {
      'worklet';
      pull.set(distance);
    },
    (direction) => {
      'worklet';
      pull.set(
        withTiming(direction * width * 1.3, GLIDE, (hasArrived) => {
          if (hasArrived && direction !== 0) scheduleOnRN(settle, direction < 0 ? 'left' : 'right');
        }),
      );
    },
  );
  const pose = useAnimatedStyle(() => ({
    transform: [
      { translateX: pull.get() },
      { translateY: withTiming(isTop ? 0 : 8, GLIDE) },
      { rotate: `${pull.get() / 40}deg` },
      { scale: withTiming(isTop ? 1 : 0.93, GLIDE) },
    ],
  }));

  return (
    <GestureDetector gesture={swipe.enabled(isTop).withTestId(isTop ? 'top-card' : 'next-card')}>
      <Animated.View aria-hidden={!isTop} style={[StyleSheet.absoluteFill, styles.card, pose]}>
        {children}
        <Meaning side="left" pull={pull} text={meanings.left} />
        <Meaning side="right" pull={pull} text={meanings.right} />
      </Animated.View>
    </GestureDetector>
  );
}

function Meaning({ side, pull, text }: MeaningProps): ReactNode {
  const styles = useStyles();
  const fade = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, (side === 'left' ? -pull.get() : pull.get()) / DECISIVE_DISTANCE)),
  }));
  return (
    <Animated.View aria-hidden style={[styles.meaning, styles[side], fade]}>
      <Copy variant="strong" tone="onPhoto">
        {text}
      </Copy>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { marginHorizontal: GUTTER, marginBottom: 10, transformOrigin: 'bottom' },
  meaning: {
    position: 'absolute',
    top: GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADIUS,
    backgroundColor: colors.overPhoto,
  },
  // Each word is on the corner that stays on the screen.
  left: { right: GUTTER },
  right: { left: GUTTER },
}));
