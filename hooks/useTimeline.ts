import { use, useCallback, useEffect, useMemo, useState } from 'react';
import { dayOf } from '@/lib/basics/time';
import { useHandOff } from '@/lib/state/handOff';
import { useLive } from '@/lib/state/live';
import { timelineOf, type TimelineExtent, type TimelineLine } from '@/lib/views/timeline';
import { IsLayerShown, useDiaryInTab } from './useSeenDiary';

const LINES_AT_A_TIME = 200;

type TimelineState = {
  lines: TimelineLine[];
  /** The record that was saved last; a new object at each save. */
  landed?: { id: string };
  readOlder(): void;
  toggleScheduled(): void;
};

export function useTimeline(): TimelineState {
  const { diary, now } = useDiaryInTab();
  const isShown = use(IsLayerShown);
  const [landed, setLanded] = useState<TimelineState['landed']>();
  const [extent, setExtent] = useState<TimelineExtent>({ isScheduledOpen: false, minLines: LINES_AT_A_TIME });
  const { lines, hasMore } = useMemo(() => timelineOf(diary, now, extent), [diary, now, extent]);

  // A record may land years back, or among the scheduled ones. One saved from another tab moves nothing.
  useEffect(
    () =>
      useHandOff.subscribe((handOff, earlier) => {
        if (!isShown || !handOff.landed || handOff.landed === earlier.landed) return;
        setLanded(handOff.landed);
        const day = dayOf(handOff.landed.occurredAt);
        const today = dayOf(useLive.getState().now);
        setExtent((shown) => {
          if (day > today) return { ...shown, isScheduledOpen: true };
          return day < (shown.through ?? today) ? { ...shown, through: day } : shown;
        });
      }),
    [isShown],
  );

  return {
    lines,
    landed,
    readOlder: () =>
      hasMore && setExtent((shown) => ({ ...shown, minLines: lines.length + LINES_AT_A_TIME })),
    toggleScheduled: useCallback(
      () => setExtent((shown) => ({ ...shown, isScheduledOpen: !shown.isScheduledOpen })),
      [],
    ),
  };
}
