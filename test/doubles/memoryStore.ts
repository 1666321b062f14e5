import { done, success } from '@/lib/basics/result';
import { createQueuedStore } from '@/lib/store/queuedStore';
import { phone } from './phone';

/** The RecordStore with no file behind it. It lasts as long as the imaginary phone. */
export function openStore(_disk, fresh) {
  const whole = Promise.resolve(success({ hasSetAside: false }));
  phone.memoryStore ??= createQueuedStore({ read: () => fresh, whole, write: async () => done });
  return { store: phone.memoryStore, whole };
}
