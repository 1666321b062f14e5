import type { ImagePickerAsset } from 'expo-image-picker';
import { exifDate } from '@/lib/basics/exifDate';
import { stampOf, type Stamp } from '@/lib/basics/time';
import type { PickedImage } from '@/lib/ports/pictures';

// EXIF sits near the start, and the user may choose a thousand photos at once.
const HEAD_BYTES = 512 * 1024;

async function takenAt(file: File): Promise<Stamp | undefined> {
  const { load } = await import('exifreader');
  const tags = load(await file.slice(0, HEAD_BYTES).arrayBuffer());
  return exifDate((name) => tags[name]?.description);
}

export async function describeAsset({ uri, mimeType, file }: ImagePickerAsset): Promise<PickedImage> {
  const { name, size, lastModified } = file!;
  // The reader throws for a file that has no metadata.
  const date = (await takenAt(file!).catch(() => undefined)) ?? stampOf(new Date(lastModified));
  return { uri, size, mimeType, assetId: `${name}:${size}`, takenAt: date };
}

/** A browser makes no copies: an address points at the user's own file. */
export async function discard(): Promise<void> {}

export const clearLeftovers = discard;
