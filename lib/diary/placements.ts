import type { StickerPlacement } from './shape';

// The sticker in front is the one being edited. A 'worklet' also runs on the UI thread, during a gesture.

export type Placements = readonly StickerPlacement[];

/** A move in parts of the photo's width and height, a factor of size, and degrees clockwise. */
export type Adjustment = { right?: number; down?: number; grow?: number; turn?: number };

const SMALLEST_SCALE = 0.25;
const LARGEST_SCALE = 4;

function rounded(value: number): number {
  'worklet';
  return Math.round(value * 10_000) / 10_000;
}

function within(value: number, least: number, most: number): number {
  'worklet';
  return rounded(Math.min(most, Math.max(least, value)));
}

export function backToFront(placements: Placements): StickerPlacement[] {
  'worklet';
  return placements.slice().sort((a, b) => a.z - b.z);
}

export function frontOf(placements: Placements): StickerPlacement | undefined {
  'worklet';
  return backToFront(placements).pop();
}

export function withInFront(placements: Placements, id: string): Placements {
  'worklet';
  const front = frontOf(placements);
  if (!front || front.id === id) return placements;
  return placements.map((placement) => (placement.id === id ? { ...placement, z: front.z + 1 } : placement));
}

/** The sticker's centre stays on the photo, so it can never be lost over an edge. */
export function withFrontAdjusted(placements: Placements, adjustment: Adjustment): Placements {
  'worklet';
  const { right = 0, down = 0, grow = 1, turn = 0 } = adjustment;
  const front = frontOf(placements);
  // Two fingers on one point make a pinch divide by zero.
  if (!front || !Number.isFinite(right + down + grow + turn)) return placements;
  const adjusted = {
    ...front,
    x: within(front.x + right, 0, 1),
    y: within(front.y + down, 0, 1),
    scale: within(front.scale * grow, SMALLEST_SCALE, LARGEST_SCALE),
    rotation: rounded((((front.rotation + turn) % 360) + 360) % 360) % 360,
  };
  return placements.map((placement) => (placement === front ? adjusted : placement));
}

/** A new sticker lands in front, near the middle and a little off the one before it. */
export function withPlaced(
  placements: Placements,
  ids: Pick<StickerPlacement, 'id' | 'photoId' | 'stickerId'>,
): Placements {
  const spot = rounded(0.5 + 0.06 * (placements.length % 4));
  const z = (frontOf(placements)?.z ?? -1) + 1;
  return [...placements, { ...ids, x: spot, y: spot, scale: 1, rotation: 0, z }];
}

export function withoutFront(placements: Placements): Placements {
  const front = frontOf(placements);
  return placements.filter((placement) => placement !== front);
}
