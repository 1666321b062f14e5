import { failureFrom } from '@/lib/basics/faults';
import { createQueue } from '@/lib/basics/queue';
import { failure, success, type Result } from '@/lib/basics/result';
import { counted } from '@/lib/basics/text';
import { monthOf } from '@/lib/basics/time';
import type { Revision } from '@/lib/diary/change';
import { LIMITS } from '@/lib/diary/limits';
import {
  allRecords,
  countRecords,
  findRecord,
  pageOf,
  purchaseOf,
  putPurchase,
  removeRecord,
} from '@/lib/diary/records';
import type { Diary } from '@/lib/diary/shape';
import type { RecordStore } from '@/lib/ports/recordStore';
import { templatesOf } from '@/lib/views/templates';
import { totalsOf } from '@/lib/views/totals';

/** A RecordStore that holds the diary in memory and hands each new one to `persist` first. */
export function createQueuedStore(initial: Diary, persist: (diary: Diary) => Promise<Result>): RecordStore {
  let diary = initial;
  const enqueue = createQueue();
  const listeners = new Set<(revision: Revision) => void>();

  async function commit(after: Diary): Promise<Result<Revision>> {
    const revision = { before: diary, after };
    if (after === diary) return success(revision);
    if (countRecords(after) > LIMITS.records) {
      return failure(`A diary can hold at most ${counted(LIMITS.records, 'record')}.`);
    }
    const written = await persist(after);
    if (!written.ok) return written;
    diary = after;
    listeners.forEach((listener) => listener(revision));
    return success(revision);
  }

  const store: RecordStore = {
    diary: () => diary,
    list(period) {
      if (!period) return allRecords(diary);
      const records = pageOf(diary, monthOf(period))?.records ?? [];
      return records.filter((record) => record.occurredAt.startsWith(period));
    },
    get(id) {
      const record = findRecord(diary, id);
      return record && purchaseOf(diary, record);
    },
    templates: (now) => templatesOf(diary, now),
    totals: (period) => totalsOf(store.list(period), diary.settings.defaultCurrency),
    save: (purchase) => store.change((current) => success(putPurchase(current, purchase))),
    delete: (id) => store.change((current) => success(removeRecord(current, id))),
    change: (change) => store.replaceAll(async (current) => change(current)),
    replaceAll: (prepare) =>
      enqueue(async () => {
        const next = await prepare(diary);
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
