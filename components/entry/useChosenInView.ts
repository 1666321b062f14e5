import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';
import { useStableCallback } from '@/hooks/useStableCallback';
import { GUTTER } from '@/lib/look/metrics';

type ChosenInView = {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  placeChip(id: string, place: LayoutRectangle): void;
};

/** Scrolls a row of chips to the chosen ones, or reports that they are too far apart to be seen at once. */
export function useChosenInView(chosenIds: readonly string[], onTooWide?: () => void): ChosenInView {
  const ref = useRef<ScrollView>(null);
  const places = useRef(new Map<string, LayoutRectangle>());
  const view = useRef({ x: 0, width: 0 });

  const reveal = useStableCallback(() => {
    const { x, width } = view.current;
    const chosen = chosenIds.flatMap((id) => places.current.get(id) ?? []);
    if (chosen.length === 0 || width === 0) return;
    const left = Math.min(...chosen.map((place) => place.x));
    const right = Math.max(...chosen.map((place) => place.x + place.width));
    const margin = Math.min(GUTTER, width - (right - left));
    if (margin < 0) onTooWide?.();
    else if (left < x) ref.current?.scrollTo({ x: left - margin, animated: false });
    else if (right > x + width) ref.current?.scrollTo({ x: right - width + margin, animated: false });
  });

  const chosenKey = chosenIds.join();
  useEffect(reveal, [chosenKey, reveal]);

  return {
    placeChip(id, place) {
      places.current.set(id, place);
      if (chosenIds.includes(id)) reveal();
    },
    scrollProps: {
      ref,
      scrollEventThrottle: 32,
      onScroll({ nativeEvent }) {
        view.current.x = nativeEvent.contentOffset.x;
      },
      onLayout({ nativeEvent }) {
        view.current = { x: 0, width: nativeEvent.layout.width };
        reveal();
      },
    },
  };
}
