import { createQueue } from '@/lib/basics/queue';
import type { Draft } from '@/lib/diary/entry/draft';
import { pathsOf } from '@/lib/diary/files';
import type { DraftStore } from '@/lib/ports/draftStore';
import type { FileKeeper } from './fileKeeper';

/** Unfinished entries, newest first. Each promise settles once the disk has been tried. */
export type Drafts = {
  all(): readonly Draft[];
  keep(draft: Draft): Promise<void>;
  discard(id: string): Promise<void>;
  subscribe(listener: () => void): () => void;
};

export function createDrafts(stored: readonly Draft[], draftStore: DraftStore, files: FileKeeper): Drafts {
  const enqueue = createQueue();
  const listeners = new Set<() => void>();
  const holdPhotos = (): (() => void) => files.hold(drafts.flatMap(({ values }) => pathsOf(values.photo)));
  const without = (id: string): Draft[] => drafts.filter(({ values }) => values.id !== id);

  let drafts = stored;
  let written = stored;
  /** The last is for the drafts in memory; the others, for those that the disk may still have. */
  const releases = [holdPhotos()];

  async function writeLatest(): Promise<void> {
    const latest = drafts;
    const outdated = releases.length - 1;
    if (latest === written) return;
    await draftStore.write(latest);
    written = latest;
    releases.splice(0, outdated).forEach((release) => release());
  }

  function replace(next: readonly Draft[]): Promise<void> {
    drafts = next;
    releases.push(holdPhotos());
    listeners.forEach((listener) => listener());
    // On a full disk the draft lives on in memory, and Save is where the user is told.
    return enqueue(writeLatest).catch(() => undefined);
  }

  return {
    all: () => drafts,
    keep: (draft) => replace([draft, ...without(draft.values.id)]),
    discard: async (id) => (without(id).length < drafts.length ? replace(without(id)) : undefined),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
