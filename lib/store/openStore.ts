import { done, failure, success, type Result } from '@/lib/basics/result';
import { DATABASE_FILE } from '@/lib/diary/files';
import { LIMITS, MEGABYTE } from '@/lib/diary/limits';
import type { Diary } from '@/lib/diary/shape';
import type { Disk } from '@/lib/ports/disk';
import type { OpenedStore } from '@/lib/ports/recordStore';
import { adoptBytes, diaryChunks } from '@/lib/diary/diaryBytes';
import { createQueuedStore } from './queuedStore';
import { recoverDiary } from './recoverDiary';
import { writeSwapped } from './swappedFile';

async function writeDiary(disk: Disk, diary: Diary): Promise<Result> {
  const chunks = diaryChunks(diary);
  // A larger diary could not be backed up.
  if (chunks.reduce((size, chunk) => size + chunk.length, 0) > LIMITS.databaseBytes) {
    return failure(`A diary can hold at most ${LIMITS.databaseBytes / MEGABYTE} MB, photos aside.`);
  }
  await writeSwapped(disk, DATABASE_FILE, chunks);
  return done;
}

/** Opens the RecordStore over database.json. `fresh` makes the diary of a first launch. */
export async function openStore(disk: Disk, fresh: () => Diary): Promise<Result<OpenedStore>> {
  const recovered = await recoverDiary(disk);
  if (!recovered.ok) return recovered;
  const { diary, metDamage, hasSetAside } = recovered.value;
  const store = createQueuedStore(diary ?? fresh(), (next) => writeDiary(disk, next));

  // Launch waits for neither of these, and the first save does their work if they fail.
  if (diary) {
    void store.replaceAll(async (current) => {
      adoptBytes(current, await disk.readBytes(DATABASE_FILE));
      return success(current);
    });
  } else if (!hasSetAside) {
    // Fixes the default currency, which must not follow the phone abroad.
    void store.change((current) => success({ ...current }));
  }

  if (!diary && hasSetAside) return success({ store, hasSetAside, recovery: 'emptyDiary' });
  return success({ store, hasSetAside, recovery: metDamage ? 'earlierCopy' : undefined });
}
