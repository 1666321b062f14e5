import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import {
  withFrontAdjusted,
  withInFront,
  withoutFront,
  withPlaced,
  type Adjustment,
  type Placements,
} from '@/lib/diary/placements';
import type { Photo } from '@/lib/diary/shape';
import { useServices } from '../useDiary';
import { useStableCallback } from '../useStableCallback';

export type PlacementEditing = {
  placements: Placements;
  /** What is drawn. A gesture changes only this, and calls `commit` when it ends. */
  live: SharedValue<Placements>;
  commit(placements: Placements): void;
  place(stickerId: string): void;
  choose(placementId: string): void;
  adjust(adjustment: Adjustment): void;
  remove(): void;
};

export function usePlacements(
  photo: Photo,
  onChange: (placements: Placements | undefined) => void,
): PlacementEditing {
  const { device } = useServices();
  const placements = photo.placements ?? [];
  const live = useSharedValue(placements);
  const commit = useStableCallback((next: Placements) => onChange(next.length > 0 ? next : undefined));

  function replace(next: Placements): void {
    live.set(next);
    commit(next);
  }

  return {
    placements,
    live,
    commit,
    place: (stickerId) =>
      replace(withPlaced(placements, { id: device.makeId(), photoId: photo.id, stickerId })),
    choose: (placementId) => replace(withInFront(placements, placementId)),
    adjust: (adjustment) => replace(withFrontAdjusted(placements, adjustment)),
    remove: () => replace(withoutFront(placements)),
  };
}
