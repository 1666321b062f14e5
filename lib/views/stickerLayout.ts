import type { Size } from '@/lib/basics/size';
import { backToFront, type Placements } from '@/lib/diary/placements';
import type { Sticker, StickerPlacement } from '@/lib/diary/shape';

export type Fit = 'cover' | 'contain';
export type Point = { x: number; y: number };
export type Box = Size & { left: number; top: number };

/** At scale 1, a sticker's longer side as a part of the photo's shorter one. */
const STICKER_PART = 0.3;

/** Where the whole photo lies in a frame. Under `cover` it reaches past the frame's edges. */
export function photoBox(photo: Size, frame: Size, fit: Fit): Box {
  const pick = fit === 'cover' ? Math.max : Math.min;
  const zoom = pick(frame.width / photo.width, frame.height / photo.height);
  const width = photo.width * zoom;
  const height = photo.height * zoom;
  return { left: (frame.width - width) / 2, top: (frame.height - height) / 2, width, height };
}

/** Where a sticker lies on a photo shown at any size, before it is turned about its centre. */
export function stickerBox({ x, y, scale }: StickerPlacement, sticker: Size, shown: Size): Box {
  'worklet';
  const side = Math.min(shown.width, shown.height) * STICKER_PART * scale;
  const zoom = side / Math.max(sticker.width, sticker.height);
  const width = sticker.width * zoom;
  const height = sticker.height * zoom;
  return { left: x * shown.width - width / 2, top: y * shown.height - height / 2, width, height };
}

type Scene = { placements: Placements; stickers: readonly Sticker[]; shown: Box };

/** The frontmost sticker under a point of the frame. Each counts as at least `leastSide` wide and high. */
export function placementAt(
  { placements, stickers, shown }: Scene,
  point: Point,
  leastSide: number,
): StickerPlacement | undefined {
  'worklet';
  return backToFront(placements).findLast((placement) => {
    const sticker = stickers.find(({ id }) => id === placement.stickerId);
    if (!sticker) return false;
    const { left, top, width, height } = stickerBox(placement, sticker, shown);
    const right = point.x - (shown.left + left + width / 2);
    const down = point.y - (shown.top + top + height / 2);
    const angle = (placement.rotation * Math.PI) / 180;
    const along = Math.abs(right * Math.cos(angle) + down * Math.sin(angle));
    const across = Math.abs(down * Math.cos(angle) - right * Math.sin(angle));
    return along <= Math.max(width, leastSide) / 2 && across <= Math.max(height, leastSide) / 2;
  });
}
