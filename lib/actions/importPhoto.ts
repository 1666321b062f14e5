import { success, type Result } from '@/lib/basics/result';
import { stampOf } from '@/lib/basics/time';
import { PHOTO_FOLDER } from '@/lib/diary/files';
import type { Photo, PhotoSource } from '@/lib/diary/shape';
import type { PickedImage } from '@/lib/ports/pictures';
import { importImage } from './importImage';
import type { Services } from './services';

const PHOTO_SIDE = 1600;
const THUMBNAIL_SIDE = 400;

/** The photo's files are kept until `release`, and after that only if something names them. */
export type PhotoImport = { photo: Promise<Result<Photo>>; release(): void };

export function importPhoto(
  { device, files }: Services,
  image: PickedImage,
  source: PhotoSource,
): PhotoImport {
  const id = device.makeId();
  // An own image is often a cut-out, whose transparent parts JPEG would turn black.
  const isCutOut = source === 'custom' && /png|webp|gif/.test(image.mimeType ?? '');
  const extension = isCutOut ? 'png' : 'jpg';
  const targets = [
    { filePath: `${PHOTO_FOLDER}/${id}.${extension}`, longestSide: PHOTO_SIDE },
    { filePath: `${PHOTO_FOLDER}/${id}-small.${extension}`, longestSide: THUMBNAIL_SIDE },
  ];
  const release = files.hold(targets.map((target) => target.filePath));
  const takenAt = image.takenAt ?? (source === 'camera' ? stampOf(device.now()) : undefined);

  const photo = importImage(device, image, isCutOut ? 'png' : 'jpeg', targets).then(
    (stored): Result<Photo> => {
      if (!stored.ok) return stored;
      const { filePath, size, crc32, sha256 } = stored.value[1]!;
      const thumbnail = { filePath, size, crc32, sha256 };
      return success({ id, source, takenAt, assetId: image.assetId, ...stored.value[0]!, thumbnail });
    },
  );
  return { photo, release };
}
