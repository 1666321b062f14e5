import { done, failure, success, type Result } from '@/lib/basics/result';
import { adoptBytes, diaryChunks } from '@/lib/diary/diaryBytes';
import { DATABASE_FILE } from '@/lib/diary/files';
import { LIMITS, MEGABYTE } from '@/lib/diary/limits';
import type { Diary } from '@/lib/diary/shape';
import type { Disk } from '@/lib/ports/disk';
import type { Condition, OpeningStore } from '@/lib/ports/recordStore';
import { createQueuedStore } from './queuedStore';
import type { OnPart } from './readDiary';
import { recoverDiary, type Recovered } from './recoverDiary';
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

function conditionOf({ diary, metDamage, hasSetAside }: Recovered): Condition {
  if (!diary && hasSetAside) return { hasSetAside, recovery: 'emptyDiary' };
  return { hasSetAside, recovery: metDamage ? 'earlierCopy' : undefined };
}

/** Opens the RecordStore over database.json. `fresh` is the diary of a first launch. */
export function openStore(disk: Disk, fresh: Diary, onPart?: OnPart): OpeningStore {
  let read = fresh;
  const whole = recoverDiary(disk, async (newest) => {
    read = newest;
    await onPart?.(newest);
  }).then((recovered) => (recovered.ok ? success(settleIn(recovered.value)) : recovered));
  const store = createQueuedStore({ read: () => read, whole, write: (next) => writeDiary(disk, next) });

  function settleIn(recovered: Recovered): Condition {
    read = recovered.diary ?? fresh;
    // Launch waits for neither of these, and the first save does their work if they fail.
    if (recovered.diary) {
      void store.replaceAll(async (current) => {
        adoptBytes(current, await disk.readBytes(DATABASE_FILE));
        return success(current);
      });
    } else if (!recovered.hasSetAside) {
      // Fixes the default currency, which must not follow the phone abroad.
      void store.change((current) => success({ ...current }));
    }
    return conditionOf(recovered);
  }

  return { store, whole };
}
