import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { TimelineLine } from '@/lib/views/timeline';

const GLOW_MS = 1_600;
/** What the dock and a notice cover. */
export const COVERED_HEIGHT = 176;

export type Viewport = { top: number; height: number };
type Span = { offset: number; length: number };

/** Brings the record that was just saved into view, unless it is there already. Gives its id while it glows. */
export function useLanding(
  landed: { id: string } | undefined,
  list: RefObject<FlatList<TimelineLine> | null>,
  viewport: RefObject<Viewport>,
  spanOf: (id: string) => Span | undefined,
): string | undefined {
  const [settled, setSettled] = useState(landed);
  const arriving = landed === settled ? undefined : landed;

  const reveal = useStableCallback((id: string) => {
    const span = spanOf(id);
    const { top, height } = viewport.current;
    if (!span || (span.offset >= top && span.offset + span.length <= top + height - COVERED_HEIGHT)) return;
    list.current?.scrollToOffset({ offset: Math.max(0, span.offset - height / 3), animated: false });
  });

  useFocusEffect(
    useCallback(() => {
      if (!arriving) return undefined;
      reveal(arriving.id);
      const timer = setTimeout(() => setSettled(arriving), GLOW_MS);
      return () => {
        clearTimeout(timer);
        setSettled(arriving);
      };
    }, [arriving, reveal]),
  );

  return arriving?.id;
}
