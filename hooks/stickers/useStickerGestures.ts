import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { withFrontAdjusted, withInFront, type Adjustment } from '@/lib/diary/placements';
import type { Sticker } from '@/lib/diary/shape';
import { TARGET } from '@/lib/look/metrics';
import { placementAt, type Box, type Point } from '@/lib/views/stickerLayout';
import type { PlacementEditing } from './usePlacements';

function middleOf(points: readonly Point[]): Point {
  'worklet';
  const mean = (axis: keyof Point): number =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { x: mean('x'), y: mean('y') };
}

/**
 * Drag, pinch and rotate for the whole stage, since two fingers do not fit on a small sticker.
 * They take the sticker under the finger, or between the fingers, and otherwise the one in front.
 */
export function useStickerGestures(
  { live, commit }: PlacementEditing,
  stickers: readonly Sticker[],
  shown: Box,
): ComposedGesture {
  const touchedAt = useSharedValue<Point>({ x: 0, y: 0 });
  const running = useSharedValue(0);

  const start = (): void => {
    'worklet';
    running.set(running.get() + 1);
    // A pinch that joins a drag keeps the sticker that is being dragged.
    if (running.get() > 1) return;
    const touched = placementAt({ placements: live.get(), stickers, shown }, touchedAt.get(), TARGET);
    if (touched) live.set(withInFront(live.get(), touched.id));
  };
  const adjust = (adjustment: Adjustment): void => {
    'worklet';
    live.set(withFrontAdjusted(live.get(), adjustment));
  };
  const end = (): void => {
    'worklet';
    running.set(running.get() - 1);
    scheduleOnRN(commit, live.get());
  };

  const drag = Gesture.Pan()
    .withTestId('sticker-drag')
    .minDistance(4)
    .averageTouches(true)
    // Not the pinch's focal point, which a browser gives in the page's coordinates.
    .onTouchesDown(({ allTouches }) => touchedAt.set(middleOf(allTouches)))
    .onStart(start)
    .onChange(({ changeX, changeY }) =>
      adjust({ right: changeX / shown.width, down: changeY / shown.height }),
    )
    .onEnd(end);
  const pinch = Gesture.Pinch()
    .withTestId('sticker-pinch')
    .onStart(start)
    .onChange(({ scaleChange }) => adjust({ grow: scaleChange }))
    .onEnd(end);
  const rotate = Gesture.Rotation()
    .withTestId('sticker-rotate')
    .onStart(start)
    .onChange(({ rotationChange }) => adjust({ turn: (rotationChange * 180) / Math.PI }))
    .onEnd(end);

  return Gesture.Simultaneous(drag, pinch, rotate);
}
