import { done, failure, type Result } from '@/lib/basics/result';
import { STICKER_FOLDER } from '@/lib/diary/files';
import type { Sticker } from '@/lib/diary/shape';
import { addStickers } from '@/lib/diary/stickers';
import type { PickedImage } from '@/lib/ports/pictures';
import { changeDiary } from './changes';
import { importImage } from './importImage';
import type { Services } from './services';

const STICKER_SIDE = 512;

/** Adds the readable images to a pack in one write. A failure says how many were left out, and why. */
export async function importStickers(
  services: Services,
  packId: string,
  images: readonly PickedImage[],
  onImage?: (number: number) => void,
): Promise<Result> {
  const { device, files } = services;
  const jobs = images.map((image) => {
    const id = device.makeId();
    return { id, image, filePath: `${STICKER_FOLDER}/${id}.png` };
  });
  const release = files.hold(jobs.map((job) => job.filePath));

  const stickers: Sticker[] = [];
  /** Each reason once, with the first image that met it. */
  const refusals = new Map<string, number>();
  for (const [index, { id, image, filePath }] of jobs.entries()) {
    onImage?.(index + 1);
    const stored = await importImage(device, image, 'png', [{ filePath, longestSide: STICKER_SIDE }]);
    if (stored.ok) stickers.push({ id, packId, ...stored.value[0]! });
    else if (!refusals.has(stored.reason)) refusals.set(stored.reason, index + 1);
  }
  const saved = await changeDiary(services, (diary) => addStickers(diary, stickers));
  release();

  if (!saved.ok) return saved;
  if (refusals.size === 0) return done;
  if (images.length === 1) return failure([...refusals.keys()].join());
  const reasons = [...refusals].map(([reason, number]) => `Image ${number}: ${reason}`);
  return failure(`Added ${stickers.length} of ${images.length} images. ${reasons.join(' ')}`);
}
