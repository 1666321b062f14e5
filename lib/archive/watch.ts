import type { Watch } from '@/lib/basics/progress';
import { Refusal } from './refusal';

// The phone's disk calls block, so awaiting them never lets a frame be drawn or a tap be heard.
const BREATH_EVERY_MS = 80;

/** Works through `items` in turn, reporting progress, and throws once the user has cancelled. */
export async function eachWatched<Item>(
  { signal, onProgress }: Watch,
  stage: string,
  items: readonly Item[],
  work: (item: Item) => unknown,
): Promise<void> {
  let breathedAt = Date.now();
  let reported: number | undefined;
  for (const [index, item] of items.entries()) {
    const percent = Math.floor((100 * index) / items.length);
    if (percent !== reported) onProgress?.({ stage, percent });
    reported = percent;
    await work(item);
    if (Math.abs(Date.now() - breathedAt) >= BREATH_EVERY_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      breathedAt = Date.now();
    }
    if (signal?.aborted) break;
  }
  if (signal?.aborted) throw new Refusal('Cancelled.');
}
