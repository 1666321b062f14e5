import type { Money } from '@/lib/basics/money';
import type { Result } from '@/lib/basics/result';
import type { Day, Month, Stamp } from '@/lib/basics/time';
import type { Change, Revision } from '@/lib/diary/change';
import type { Diary, DiaryRecord, Purchase, Template } from '@/lib/diary/shape';

/** Writes are queued. Memory changes only once a write is on disk, so a failed one changes nothing. */
export type RecordStore = {
  /** Records newest first: those of a day or a month, or all. */
  list(period?: Day | Month): readonly DiaryRecord[];
  get(id: string): Purchase | undefined;
  save(purchase: Purchase): Promise<Result<Revision>>;
  delete(id: string): Promise<Result<Revision>>;
  templates(now: Stamp): Template[];
  totals(period?: Day | Month): Money[];

  diary(): Diary;
  /** Any number of changes as one write. Returning the same diary writes nothing. */
  change(change: Change): Promise<Result<Revision>>;
  /** Holds the queue while `prepare` runs, then swaps its diary in. */
  replaceAll(prepare: (current: Diary) => Promise<Result<Diary>>): Promise<Result<Revision>>;
  /** Calls `listener` after each write, until the returned function is called. */
  subscribe(listener: (revision: Revision) => void): () => void;
};

export type Condition = {
  /** A damaged diary file lies set aside, and may name photos that this diary does not. */
  hasSetAside: boolean;
  /** Set when this launch met a damaged file: what is open in its place. */
  recovery?: 'earlierCopy' | 'emptyDiary';
};

export type OpeningStore = {
  /** Until `whole` has succeeded it may hold only the newest months, and its writes wait. */
  store: RecordStore;
  /** Rejects when the storage cannot be read. */
  whole: Promise<Result<Condition>>;
};
