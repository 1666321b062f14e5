import { PHOTO_FOLDER, STICKER_FOLDER } from '@/lib/diary/files';
import { countRecords } from '@/lib/diary/records';
import type { Diary, StoredFile } from '@/lib/diary/shape';
import type { Device } from '@/lib/ports/device';
import type { Disk } from '@/lib/ports/disk';
import type { Manifest } from './manifest';

/** Every mention of a photo's, a thumbnail's or a sticker's file. Photos may share one. */
export function mentionedImages(diary: Diary): StoredFile[] {
  const photos = diary.months.flatMap((page) => page.photos);
  return [...photos.flatMap((photo) => [photo, photo.thumbnail]), ...diary.stickers];
}

/** The diary's image files by path. */
export function imagesOf(diary: Diary): Map<string, StoredFile> {
  return new Map(mentionedImages(diary).map((image) => [image.filePath, image]));
}

export function countsOf(diary: Diary): Manifest['counts'] {
  const photos = diary.months.reduce((count, page) => count + page.photos.length, 0);
  return { records: countRecords(diary), photos, stickers: diary.stickers.length };
}

export async function imagePathsOn(disk: Disk): Promise<Set<string>> {
  const paths = new Set<string>();
  for (const folder of [PHOTO_FOLDER, STICKER_FOLDER]) {
    for (const name of await disk.list(folder)) paths.add(`${folder}/${name}`);
  }
  return paths;
}

/** The file's bytes on this device, if they can be read and are those that were noted at import. */
export async function readIntact(device: Device, image: StoredFile): Promise<Uint8Array | undefined> {
  const bytes = await device.disk.readBytes(image.filePath).catch(() => undefined);
  return bytes?.length === image.size && (await device.sha256(bytes)) === image.sha256 ? bytes : undefined;
}

export function withRenamedImages(diary: Diary, newPaths: ReadonlyMap<string, string>): Diary {
  if (newPaths.size === 0) return diary;
  const renamed = <Image extends StoredFile>(image: Image): Image => ({
    ...image,
    filePath: newPaths.get(image.filePath) ?? image.filePath,
  });
  return {
    ...diary,
    stickers: diary.stickers.map(renamed),
    months: diary.months.map((page) => ({
      ...page,
      photos: page.photos.map((photo) => ({ ...renamed(photo), thumbnail: renamed(photo.thumbnail) })),
    })),
  };
}
