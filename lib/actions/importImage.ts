import { buf as crc32 } from 'crc-32';
import { failureFrom } from '@/lib/basics/faults';
import { createQueue } from '@/lib/basics/queue';
import { failure, success, type Result } from '@/lib/basics/result';
import type { Size } from '@/lib/basics/size';
import { LIMITS, MEGABYTE } from '@/lib/diary/limits';
import type { StoredFile } from '@/lib/diary/shape';
import type { Device } from '@/lib/ports/device';
import type { EncodedImage, PickedImage } from '@/lib/ports/pictures';

type Format = 'jpeg' | 'png';
type Target = { filePath: string; longestSide: number };
type StoredImage = StoredFile & Size;

// A decoded photo can take 200 MB, so one at a time.
const enqueue = createQueue();

async function store(
  device: Device,
  filePath: string,
  { bytes, ...size }: EncodedImage,
): Promise<StoredImage> {
  const [sha256] = await Promise.all([device.sha256(bytes), device.disk.write(filePath, [bytes])]);
  return { filePath, size: bytes.length, crc32: crc32(bytes) >>> 0, sha256, ...size };
}

async function copyIn(
  device: Device,
  image: PickedImage,
  format: Format,
  targets: readonly Target[],
): Promise<Result<StoredImage[]>> {
  if ((image.size ?? 0) > LIMITS.imageBytes) {
    return failure(`An image can be at most ${LIMITS.imageBytes / MEGABYTE} MB.`);
  }
  let otherwise =
    'That image could not be read. It may be damaged, or in a format that this device cannot open.';
  try {
    const sides = targets.map((target) => target.longestSide);
    const encoded = await device.encodeImage(image.uri, format, sides);
    otherwise = 'The image could not be stored. Try again.';
    const stored: StoredImage[] = [];
    for (const [index, { filePath }] of targets.entries())
      stored.push(await store(device, filePath, encoded[index]!));
    return success(stored);
  } catch (fault) {
    return failureFrom(fault, otherwise);
  }
}

/** Copies an image into the app's folders, once for each target. The caller holds the paths first. */
export async function importImage(
  device: Device,
  image: PickedImage,
  format: Format,
  targets: readonly Target[],
): Promise<Result<StoredImage[]>> {
  const stored = await enqueue(() => copyIn(device, image, format, targets));
  // What is left in the cache goes at the next launch.
  await device.picker.discard(image).catch(() => undefined);
  return stored;
}
