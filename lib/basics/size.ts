export type Size = { width: number; height: number };

/** Shrunk to a longest side, in whole pixels of at least one. Never enlarged. */
export function fitWithin({ width, height }: Size, longestSide: number): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
