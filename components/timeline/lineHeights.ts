import { TARGET } from '@/lib/look/metrics';
import type { TimelineLine } from '@/lib/views/timeline';

/** Heights are known ahead, so that the list can jump to a record years down without drawing the way. */
export function heightOf(line: TimelineLine, textScale: number): number {
  if (line.kind === 'record') return Math.round(30 + 48 * textScale);
  const textLines = line.kind === 'day' ? Math.max(line.totals.length + Number(line.hasScheduled), 1) : 1;
  return Math.max(TARGET + 4, Math.round(12 + 18 * textLines * textScale));
}

/** Where each line starts, and lastly where the last one ends. */
export function offsetsOf(lines: readonly TimelineLine[], textScale: number): number[] {
  let end = 0;
  return [0, ...lines.map((line) => (end += heightOf(line, textScale)))];
}
