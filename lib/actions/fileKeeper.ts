import { createQueue, type Queue } from '@/lib/basics/queue';
import { success } from '@/lib/basics/result';
import { droppedPaths, PHOTO_FOLDER, STICKER_FOLDER, unnamedPaths } from '@/lib/diary/files';
import type { Disk } from '@/lib/ports/disk';
import type { Condition, OpeningStore } from '@/lib/ports/recordStore';

/** The only deleter of photos and stickers. A file stays while the diary or a hold names it. */
export type FileKeeper = {
  /** Keeps files, written yet or not, until the returned function is called. */
  hold(paths: readonly string[]): () => void;
  /** Runs a task during which no file is deleted. The task must not wait for `tidy` or `sweep`. */
  whileKept: Queue;
  /** Deletes the files that have lost their last user. Follows each release by itself. */
  tidy(): Promise<void>;
  /** As `tidy`, after looking through the folders for files that an interrupted run left. */
  sweep(): Promise<void>;
};

export function createFileKeeper(disk: Disk, { store, whole }: OpeningStore): FileKeeper {
  const inTurn = createQueue();
  // On a part of the diary, the photos of all older months would look unused.
  const enqueue: Queue = (task) =>
    inTurn(async () => {
      await condition();
      return task();
    });
  const holds = new Set<{ paths: readonly string[] }>();
  /** Files that may be unused, and whether database.json.prev may still name each. */
  const suspects = new Map<string, boolean>();

  store.subscribe((revision) => droppedPaths(revision).forEach((path) => suspects.set(path, true)));

  async function condition(): Promise<Condition> {
    const read = await whole;
    if (!read.ok) throw new Error(read.reason);
    return read.value;
  }

  function unheld(paths: Iterable<string>): string[] {
    const held = new Set([...holds].flatMap((hold) => hold.paths));
    return [...paths].filter((path) => !held.has(path));
  }

  async function deleteUnused(): Promise<void> {
    const candidates = unheld(suspects.keys());
    const unused = new Set(unnamedPaths(store.diary(), candidates));
    for (const path of candidates) if (!unused.has(path)) suspects.delete(path);

    if ([...unused].some((path) => suspects.get(path))) {
      // Start-up may fall back on the previous file, so one more save must retire it first.
      const saved = await store.change((diary) => success({ ...diary }));
      if (!saved.ok) return;
    }
    for (const path of unnamedPaths(store.diary(), unheld(unused))) {
      await disk.remove(path);
      suspects.delete(path);
    }
  }

  async function suspectAll(): Promise<void> {
    // A diary that was set aside may name photos that this one does not.
    if ((await condition()).hasSetAside) return;
    for (const folder of [PHOTO_FOLDER, STICKER_FOLDER]) {
      const paths = (await disk.list(folder)).map((name) => `${folder}/${name}`);
      for (const path of unnamedPaths(store.diary(), paths)) suspects.set(path, true);
    }
  }

  // A file that cannot be deleted now does no harm, and the next launch tries again.
  const tidy = (): Promise<void> => enqueue(deleteUnused).catch(() => undefined);

  return {
    whileKept: enqueue,
    tidy,
    sweep: () => enqueue(suspectAll).then(tidy, tidy),
    hold(paths) {
      const hold = { paths };
      holds.add(hold);
      return () => {
        if (!holds.delete(hold) || paths.length === 0) return;
        for (const path of paths) if (!suspects.has(path)) suspects.set(path, false);
        void tidy();
      };
    },
  };
}
