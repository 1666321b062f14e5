import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { GLIDE, sideSwipe } from './sideSwipe';

type Props = {
  place: number;
  count: number;
  renderPage(place: number): ReactNode;
  onTurn(place: number): void;
};
type PageProps = { place: number; position: SharedValue<number>; isShown: boolean; children: ReactNode };

/** Pages side by side, of which only the one shown and its two neighbours are mounted. */
export function SwipePages({ place, count, renderPage, onTurn }: Props): ReactNode {
  const width = useColumnWidth();
  const position = useSharedValue(place);
  useEffect(() => position.set(withTiming(place, GLIDE)), [place, position]);

  const swipe = sideSwipe(
    (distance) => {
      'worklet';
      position.set(place - distance / width);
    },
    (direction) => {
      'worklet';
      const next = Math.min(Math.max(place - direction, 0), count - 1);
      position.set(withTiming(next, GLIDE));
      scheduleOnRN(onTurn, next);
    },
  );

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={swipe.withTestId('pages')}>
        <View collapsable={false} style={styles.window}>
          {[place - 1, place, place + 1]
            .filter((near) => near >= 0 && near < count)
            .map((near) => (
              <Page key={near} place={near} position={position} isShown={near === place}>
                {renderPage(near)}
              </Page>
            ))}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

function Page({ place, position, isShown, children }: PageProps): ReactNode {
  const width = useColumnWidth();
  const shift = useAnimatedStyle(() => ({ transform: [{ translateX: (place - position.get()) * width }] }));
  return (
    <Animated.View aria-hidden={!isShown} style={[StyleSheet.absoluteFill, shift]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
