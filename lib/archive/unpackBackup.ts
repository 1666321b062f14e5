import type { Watch } from '@/lib/basics/progress';
import { DATABASE_FILE } from '@/lib/diary/files';
import type { Diary } from '@/lib/diary/shape';
import type { Device } from '@/lib/ports/device';
import type { Disk } from '@/lib/ports/disk';
import { checkRoom } from './backupLimits';
import { checkDiary } from './checkDiary';
import { countsOf, imagePathsOn, imagesOf, readIntact, withRenamedImages } from './images';
import { checkVersion, parseJson, type Manifest } from './manifest';
import type { Backup } from './openBackup';
import { damaged, quoted } from './refusal';
import { eachWatched } from './watch';
import { unpackEntry } from './zipReader';

/** A checked diary, which is whole once the moves are made. No move lands on an existing file. */
type Unpacked = { diary: Diary; moves: { from: string; to: string }[] };

export async function checkRoomToUnpack(disk: Disk, { manifest }: Backup): Promise<void> {
  const present = await imagePathsOn(disk);
  const sizes = manifest.files.map(({ path, size }) => (present.has(path) ? 0 : size));
  await checkRoom(disk, sizes);
}

async function unpackChecked(
  device: Device,
  backup: Backup,
  path: string,
  sha256: string,
): Promise<Uint8Array> {
  const bytes = await unpackEntry(path, backup.files.get(path)!);
  if ((await device.sha256(bytes)) !== sha256)
    throw damaged(`${quoted(path)} has changed since the backup was made`);
  return bytes;
}

async function unpackDiary(device: Device, backup: Backup, watch: Watch): Promise<Diary> {
  const listed = backup.manifest.files.find(({ path }) => path === DATABASE_FILE);
  if (!listed) throw damaged(`its manifest lacks ${DATABASE_FILE}`);
  const document = parseJson(
    DATABASE_FILE,
    await unpackChecked(device, backup, DATABASE_FILE, listed.sha256),
  );
  checkVersion(document);
  return checkDiary(document, watch, (flaw) => damaged(`in ${DATABASE_FILE}, ${flaw}`));
}

/** The user agreed to what the manifest said. */
function checkCounts({ counts }: Manifest, diary: Diary): void {
  const { records, photos, stickers } = countsOf(diary);
  if (records !== counts.records || photos !== counts.photos || stickers !== counts.stickers) {
    throw damaged('it does not hold as many records, photos and stickers as its manifest says');
  }
}

/** Checks every file, and unpacks into `folder` those that this device lacks. Changes nothing outside it. */
export async function unpackBackup(
  device: Device,
  backup: Backup,
  current: Diary,
  folder: string,
  watch: Watch,
): Promise<Unpacked> {
  const diary = await unpackDiary(device, backup, watch);
  checkCounts(backup.manifest, diary);
  const listed = new Map(backup.manifest.files.map((file) => [file.path, file]));
  const lost = new Set(backup.manifest.lost.map((file) => file.path));
  const present = await imagePathsOn(device.disk);
  const inUse = imagesOf(current);
  const newPaths = new Map<string, string>();
  const moves: Unpacked['moves'] = [];

  await eachWatched(watch, 'Unpacking photos', [...imagesOf(diary).values()], async (image) => {
    const { filePath: path, size, sha256 } = image;
    const promised = listed.get(path);
    if (promised ? promised.sha256 !== sha256 || promised.size !== size : !lost.has(path)) {
      throw damaged(`${DATABASE_FILE} and the manifest disagree about ${quoted(path)}`);
    }
    const bytes = promised && (await unpackChecked(device, backup, path, sha256));
    if (present.has(path) && (await readIntact(device, image))) return;

    // A name is never reused: the current diary must stay whole until the swap, and views remember by name.
    const rival = inUse.get(path);
    const isTaken = bytes ? rival || present.has(path) : rival && rival.sha256 !== sha256;
    if (isTaken) newPaths.set(path, path.replace(/[\w-]+(?=\.)/, device.makeId()));
    if (!bytes) return;
    const from = `${folder}/${moves.length}`;
    await device.disk.write(from, [bytes]);
    moves.push({ from, to: newPaths.get(path) ?? path });
  });
  return { diary: withRenamedImages(diary, newPaths), moves };
}
