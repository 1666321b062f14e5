import { useState, type ReactNode } from 'react';
import { Animated, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { HEADER_HEIGHT } from '@/lib/look/metrics';
import { Header } from './Header';

type FadingHeader = { header: ReactNode; onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void };

/** A tab's title, to be placed at the top of its list, where it fades as it scrolls away. */
export function useFadingHeader(title: string, trailing?: ReactNode): FadingHeader {
  const [opacity] = useState(() => new Animated.Value(1));
  return {
    header: (
      <Animated.View style={{ opacity }}>
        <Header title={title} trailing={trailing} />
      </Animated.View>
    ),
    onScroll: ({ nativeEvent }) =>
      opacity.setValue(Math.min(1, Math.max(0, 1 - nativeEvent.contentOffset.y / (HEADER_HEIGHT * 0.7)))),
  };
}
