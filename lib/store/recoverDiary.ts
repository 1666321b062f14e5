import { failure, success, type Result } from '@/lib/basics/result';
import { DATABASE_FILE } from '@/lib/diary/files';
import type { Diary } from '@/lib/diary/shape';
import type { Disk } from '@/lib/ports/disk';
import { readDiary, type OnPart } from './readDiary';
import { generationsOf, tempOf } from './swappedFile';

const TEMP_FILE = tempOf(DATABASE_FILE);
const SET_ASIDE_PREFIX = 'database.damaged-';

export type Recovered = { diary?: Diary; metDamage: boolean; hasSetAside: boolean };

async function setAside(disk: Disk, path: string): Promise<void> {
  let number = 1;
  while ((await disk.size(`${SET_ASIDE_PREFIX}${number}.json`)) !== null) number++;
  await disk.move(path, `${SET_ASIDE_PREFIX}${number}.json`);
}

/**
 * Finds the first copy of the diary that reads whole and moves it into place. A file that cannot be
 * read at all throws, since it may be sound and must not be passed over.
 */
export async function recoverDiary(disk: Disk, onPart: OnPart): Promise<Result<Recovered>> {
  const names = await disk.list('');
  const damaged: string[] = [];
  let whole: { path: string; diary: Diary } | undefined;

  for (const path of generationsOf(DATABASE_FILE).filter((name) => names.includes(name))) {
    const read = await readDiary(disk, path, onPart);
    if (read.ok) {
      whole = { path, diary: read.value };
      break;
    }
    if (read.reason === 'newer') {
      return failure('This diary was saved by a newer version of Spendroll. Update the app to open it.');
    }
    // A cut temp file is a save that was never confirmed, not damage.
    if (path !== TEMP_FILE) damaged.push(path);
  }

  for (const path of damaged) await setAside(disk, path);
  if (whole && whole.path !== DATABASE_FILE) await disk.move(whole.path, DATABASE_FILE);
  else if (names.includes(TEMP_FILE)) await disk.remove(TEMP_FILE);

  const metDamage = damaged.length > 0;
  const hasSetAside = metDamage || names.some((name) => name.startsWith(SET_ASIDE_PREFIX));
  return success({ diary: whole?.diary, metDamage, hasSetAside });
}
