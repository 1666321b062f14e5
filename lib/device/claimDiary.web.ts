import type { Device } from '@/lib/ports/device';

// A page that is being reloaded lets go within this time.
const PATIENCE_MS = 400;

/** Holds a Web Lock for the life of the page, so that two tabs never overwrite each other. */
export const claimDiary: Device['claimDiary'] = (onWait) =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request('spendroll-diary', () => {
        clearTimeout(waiting);
        resolve();
        // Asks the browser not to evict the diary when its disk runs low.
        void navigator.storage.persist();
        return new Promise(() => undefined);
      })
      .catch(reject);
    const waiting = setTimeout(onWait, PATIENCE_MS);
  });
