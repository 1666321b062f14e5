import { Gesture, type PanGesture } from 'react-native-gesture-handler';

/** Left, not far enough, or right. */
type Direction = -1 | 0 | 1;

export const GLIDE = { duration: 180 };

const SLOP = 10;
export const DECISIVE_DISTANCE = 90;
/** A flick counts as going on for this long. */
const FLICK_SECONDS = 0.1;

/** A sideways drag. Both callbacks must be worklets. */
export function sideSwipe(
  onMove: (distance: number) => void,
  onLetGo: (direction: Direction) => void,
): PanGesture {
  return Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .onUpdate(({ translationX }) => onMove(translationX))
    .onEnd(({ translationX, velocityX }, wasCompleted) => {
      const direction = translationX < 0 ? -1 : 1;
      const reach = direction * (translationX + velocityX * FLICK_SECONDS);
      onLetGo(wasCompleted && reach > DECISIVE_DISTANCE ? direction : 0);
    });
}
