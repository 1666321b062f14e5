import type { Services } from '@/lib/actions/services';
import { TEMP_FOLDER } from '@/lib/diary/files';
import { publish } from './live';

const CLOCK_MS = 30_000;
// Listing years of photos can wait until the purchase that the app was opened for is saved.
const SWEEP_DELAY_MS = 20_000;

/** What goes on behind the screens while the app is open, until the returned function is called. */
export function startUpkeep(services: Services): () => void {
  const { device, files } = services;
  // A folder that cannot be emptied now is tried again at the next launch.
  void files.whileKept(() => device.disk.remove(TEMP_FOLDER)).catch(() => undefined);

  let swept: Promise<void> | undefined;
  const sweepOnce = (): void => void (swept ??= files.sweep());
  const sweepTimer = setTimeout(sweepOnce, SWEEP_DELAY_MS);
  const clock = setInterval(() => publish(services), CLOCK_MS);
  const stopListening = device.onPresence((inForeground) => (inForeground ? publish(services) : sweepOnce()));

  return () => {
    clearTimeout(sweepTimer);
    clearInterval(clock);
    stopListening();
  };
}
