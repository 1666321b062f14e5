import type { Revision } from './change';
import { onlyIn } from './difference';
import type { Diary, Photo } from './shape';

export const DATABASE_FILE = 'database.json';
export const PHOTO_FOLDER = 'photos';
export const STICKER_FOLDER = 'stickers';
/** Exports, backups and unpacked restores. Emptied at each launch. */
export const TEMP_FOLDER = 'tmp';

export function pathsOf(photo: Photo | undefined): string[] {
  return photo ? [photo.filePath, photo.thumbnail.filePath] : [];
}

/** Those of `paths` that no photo or sticker of the diary names. */
export function unnamedPaths(diary: Diary, paths: Iterable<string>): string[] {
  const unnamed = new Set(paths);
  for (const sticker of diary.stickers) unnamed.delete(sticker.filePath);
  for (const page of diary.months) {
    if (unnamed.size === 0) break;
    for (const photo of page.photos) {
      unnamed.delete(photo.filePath);
      unnamed.delete(photo.thumbnail.filePath);
    }
  }
  return [...unnamed];
}

/** The files of the photos and stickers that a change took out. Other photos may still name them. */
export function droppedPaths({ before, after }: Revision): string[] {
  const photos = onlyIn(
    onlyIn(before.months, after.months).flatMap((page) => page.photos),
    onlyIn(after.months, before.months).flatMap((page) => page.photos),
  );
  const stickers = onlyIn(before.stickers, after.stickers);
  return [...photos.flatMap(pathsOf), ...stickers.map((sticker) => sticker.filePath)];
}
