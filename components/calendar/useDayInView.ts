import { useRef, useState, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

/** A day's heading and its first two records. */
const GLIMPSE_HEIGHT = 210;

type DayInView<Line> = {
  list: RefObject<FlatList<Line> | null>;
  /** Of the list's content, so that it can scroll before the day's rows are laid out. */
  minHeight: number;
  onListLayout(event: LayoutChangeEvent): void;
  onGridLayout(event: LayoutChangeEvent): void;
  reveal(): void;
};

/** On a short screen a day's records start below the edge, and a tap on the day would seem to do nothing. */
export function useDayInView<Line>(): DayInView<Line> {
  const list = useRef<FlatList<Line>>(null);
  const listHeight = useRef(0);
  const [minHeight, setMinHeight] = useState(0);
  // A browser reports no height while the screen is hidden.
  return {
    list,
    minHeight,
    onListLayout({ nativeEvent: { layout } }) {
      if (layout.height > 0) listHeight.current = layout.height;
    },
    onGridLayout({ nativeEvent: { layout } }) {
      if (layout.height > 0) setMinHeight(layout.height + GLIMPSE_HEIGHT);
    },
    reveal() {
      const offset = minHeight - listHeight.current;
      if (offset > 0) list.current?.scrollToOffset({ offset });
    },
  };
}
