import type { Services } from '@/lib/actions/services';
import { success } from '@/lib/basics/result';
import { TEMP_FOLDER } from '@/lib/diary/files';
import { catchUp } from '@/lib/diary/recurring/catchUp';
import { publish } from './live';
import { announce } from './notices';

const CLOCK_MS = 30_000;
// Listing years of photos can wait until the purchase that the app was opened for is saved.
const SWEEP_DELAY_MS = 20_000;

/** Makes the recurring instances that are due. A failure is told once, however often it is tried again. */
function recurringKeeper({ device, store }: Services): () => void {
  let hasFailed = false;
  return () =>
    void store
      .change((diary) => success(catchUp(diary, device)))
      .then((saved) => {
        if (!saved.ok && !hasFailed) announce(`A recurring item is not recorded yet. ${saved.reason}`);
        hasFailed = !saved.ok;
      });
}

/** What goes on behind the screens while the app is open, until the returned function is called. */
export function startUpkeep(services: Services): () => void {
  const { device, files, store } = services;
  // A folder that cannot be emptied now is tried again at the next launch.
  void files.whileKept(() => device.disk.remove(TEMP_FOLDER)).catch(() => undefined);

  let swept: Promise<void> | undefined;
  const sweepOnce = (): void => void (swept ??= files.sweep());
  const sweepTimer = setTimeout(sweepOnce, SWEEP_DELAY_MS);

  const keepRecurring = recurringKeeper(services);
  keepRecurring();
  // A restore or an Undo can bring in an item that is behind.
  const stopFollowing = store.subscribe(
    ({ before, after }) => before.recurring !== after.recurring && keepRecurring(),
  );

  function followClock(): void {
    publish(services);
    keepRecurring();
  }
  const clock = setInterval(followClock, CLOCK_MS);
  const stopListening = device.onPresence((inForeground) => (inForeground ? followClock() : sweepOnce()));

  return () => {
    clearTimeout(sweepTimer);
    clearInterval(clock);
    stopListening();
    stopFollowing();
  };
}
