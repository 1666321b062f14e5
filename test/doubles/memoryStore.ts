import { done, success } from '@/lib/basics/result';
import { createQueuedStore } from '@/lib/store/queuedStore';
import { phone } from './phone';

/** The RecordStore with no file behind it. It lasts as long as the imaginary phone. */
export async function openStore(_disk, fresh) {
  phone.memoryStore ??= createQueuedStore(fresh(), async () => done);
  return success({ store: phone.memoryStore, hasSetAside: false });
}
