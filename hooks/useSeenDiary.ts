import { useIsFocused } from 'expo-router';
import { createContext, use, useState } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Stamp } from '@/lib/basics/time';
import type { Diary } from '@/lib/diary/shape';
import { useLive } from '@/lib/state/live';

export type SeenDiary = { diary: Diary; now: Stamp };

/** False inside a tab, or a side of the Spending tab, that is kept but not shown. */
export const IsLayerShown = createContext(true);

export function useIsInFront(): boolean {
  const isFocused = useIsFocused();
  return use(IsLayerShown) && isFocused;
}

function useStoreWhile<State>(store: StoreApi<State>, isWatched: boolean): State {
  const [lastSeen, setLastSeen] = useState(store.getState);
  const seen = useStore(store, (state) => (isWatched ? state : lastSeen));
  if (seen !== lastSeen) setLastSeen(seen);
  return seen;
}

/** A store's state. It stands still while the screen is out of sight, and catches up before that is drawn again. */
export function useInFront<State>(store: StoreApi<State>): State {
  return useStoreWhile(store, useIsInFront());
}

export function useDiaryInFront(): SeenDiary {
  return useInFront(useLive);
}

/** Stands still only in a hidden tab, so that opening Record Entry over the caller does not redraw it. */
export function useInTab<State>(store: StoreApi<State>): State {
  return useStoreWhile(store, use(IsLayerShown));
}

export function useDiaryInTab(): SeenDiary {
  return useInTab(useLive);
}
