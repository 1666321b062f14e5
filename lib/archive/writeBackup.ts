import { buf as crc32 } from 'crc-32';
import type { Watch } from '@/lib/basics/progress';
import { stampOf } from '@/lib/basics/time';
import { diaryChunks } from '@/lib/diary/diaryBytes';
import { DATABASE_FILE, PHOTO_FOLDER, STICKER_FOLDER } from '@/lib/diary/files';
import { SCHEMA_VERSION, type Diary } from '@/lib/diary/shape';
import type { Device } from '@/lib/ports/device';
import type { ByteWriter } from '@/lib/ports/disk';
import { checkEntryCount, checkFileSize, checkRoom } from './backupLimits';
import { checkDiary } from './checkDiary';
import { countsOf, imagePathsOn, imagesOf, readIntact } from './images';
import { APP_NAME, MANIFEST_FILE, type Manifest } from './manifest';
import { Refusal } from './refusal';
import { eachWatched } from './watch';
import { zipWriter } from './zipWriter';

// A file's two headers in the zip, and its line in the manifest.
const BYTES_AROUND_A_FILE = 400;

const unsound = (flaw: string): Refusal =>
  new Refusal(`A backup of this diary could not be restored, because ${flaw}. Export still works.`);

async function encodeDatabase(diary: Diary, watch: Watch): Promise<{ bytes: Uint8Array; crc: number }> {
  const chunks = diaryChunks(diary);
  const size = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  checkFileSize(DATABASE_FILE, size);
  const bytes = new Uint8Array(size);
  let offset = 0;
  let crc = 0;
  await eachWatched(watch, 'Copying records', chunks, (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
    crc = crc32(chunk, crc);
  });
  return { bytes, crc };
}

/** Writes the diary and its images as a zip, a file at a time. No image may be deleted meanwhile. */
export async function writeBackup(
  device: Device,
  diary: Diary,
  output: ByteWriter,
  watch: Watch,
): Promise<void> {
  const now = device.now();
  const images = [...imagesOf(diary).values()];
  checkEntryCount(images.length);
  const present = await imagePathsOn(device.disk);
  const sizes = images.map(({ filePath, size }) => (present.has(filePath) ? size : 0) + BYTES_AROUND_A_FILE);
  await checkRoom(device.disk, [...sizes, ...diaryChunks(diary).map((chunk) => chunk.length)]);
  await checkDiary(diary, watch, unsound);

  const zip = zipWriter(output, now);
  const database = await encodeDatabase(diary, watch);
  await zip.add(DATABASE_FILE, database.bytes, database.crc);
  const manifest: Manifest = {
    app: APP_NAME,
    schemaVersion: SCHEMA_VERSION,
    createdAt: stampOf(now),
    counts: countsOf(diary),
    files: [
      { path: DATABASE_FILE, size: database.bytes.length, sha256: await device.sha256(database.bytes) },
    ],
    lost: [],
  };

  await zip.addFolder(PHOTO_FOLDER);
  await zip.addFolder(STICKER_FOLDER);
  await eachWatched(watch, 'Copying photos', images, async (image) => {
    const { filePath: path, size, sha256 } = image;
    const bytes = await readIntact(device, image);
    if (bytes) {
      await zip.add(path, bytes, image.crc32);
      manifest.files.push({ path, size, sha256 });
    } else {
      manifest.lost.push({ path, reason: present.has(path) ? 'damaged' : 'missing' });
    }
  });

  // Last, since only now is it known which images were whole.
  const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest));
  await zip.add(MANIFEST_FILE, manifestBytes, crc32(manifestBytes));
  await zip.finish();
}
