import { failureFrom } from '@/lib/basics/faults';
import { createQueue } from '@/lib/basics/queue';
import { failure, success, type Result } from '@/lib/basics/result';
import { counted } from '@/lib/basics/text';
import { monthOf } from '@/lib/basics/time';
import type { Revision } from '@/lib/diary/change';
import { LIMITS } from '@/lib/diary/limits';
import { deleteRecord } from '@/lib/diary/plans/instalments';
import { allRecords, countRecords, findRecord, pageOf, purchaseOf, putPurchase } from '@/lib/diary/records';
import type { Diary } from '@/lib/diary/shape';
import type { RecordStore } from '@/lib/ports/recordStore';
import { templatesOf } from '@/lib/views/templates';
import { totalsOf } from '@/lib/views/totals';

type Backing = {
  /** The stored diary, as far as it has been read. */
  read(): Diary;
  /** No change is made unless this succeeds. */
  whole: Promise<Result<unknown>>;
  write(diary: Diary): Promise<Result>;
};

/** A RecordStore that holds the diary in memory and hands each new one to its backing first. */
export function createQueuedStore(backing: Backing): RecordStore {
  let written: Diary | undefined;
  const diary = (): Diary => written ?? backing.read();
  const enqueue = createQueue();
  const listeners = new Set<(revision: Revision) => void>();

  async function commit(after: Diary): Promise<Result<Revision>> {
    const revision = { before: diary(), after };
    if (after === revision.before) return success(revision);
    if (countRecords(after) > LIMITS.records) {
      return failure(`A diary can hold at most ${counted(LIMITS.records, 'record')}.`);
    }
    const saved = await backing.write(after);
    if (!saved.ok) return saved;
    written = after;
    listeners.forEach((listener) => listener(revision));
    return success(revision);
  }

  const store: RecordStore = {
    diary,
    list(period) {
      if (!period) return allRecords(diary());
      const records = pageOf(diary(), monthOf(period))?.records ?? [];
      return records.filter((record) => record.occurredAt.startsWith(period));
    },
    get(id) {
      const record = findRecord(diary(), id);
      return record && purchaseOf(diary(), record);
    },
    templates: (now) => templatesOf(diary(), now),
    totals: (period) => totalsOf(store.list(period), diary().settings.defaultCurrency),
    save: (purchase) => store.change((current) => success(putPurchase(current, purchase))),
    delete: (id) => store.change((current) => success(deleteRecord(current, id))),
    change: (change) => store.replaceAll(async (current) => change(current)),
    replaceAll: (prepare) =>
      enqueue(async () => {
        const whole = await backing.whole;
        const next = whole.ok ? await prepare(diary()) : whole;
        return next.ok ? commit(next.value) : next;
      }).catch((fault: unknown) =>
        failureFrom(fault, 'That could not be saved, so nothing has changed. Try again.'),
      ),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return store;
}
