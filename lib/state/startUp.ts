import { create } from 'zustand';
import type { Services } from '@/lib/actions/services';
import { failureFrom } from '@/lib/basics/faults';
import { dayOf, stampOf } from '@/lib/basics/time';
import { device } from '@/lib/device';
import type { Condition } from '@/lib/ports/recordStore';
import { albumsOf } from '@/lib/views/albums';
import { habitsOf } from '@/lib/views/habits';
import { reachesPastLastWeek } from '@/lib/views/recent';
import { publish } from './live';
import { openServices } from './openServices';

/** `partlyRead`: the newest months are on screen, and older ones are still being read. */
export type StartUp =
  | { phase: 'idle' | 'opening' | 'openElsewhere' | 'partlyRead' }
  | { phase: 'failed'; reason: string }
  | { phase: 'ready'; recovery?: Condition['recovery'] };

export const useStartUpState = create<StartUp>(() => ({ phase: 'idle' }));

const enter = (state: StartUp): void => useStartUpState.setState(state, true);

async function showPart(services: Services): Promise<void> {
  const newest = services.store.diary();
  const isShown = useStartUpState.getState().phase === 'partlyRead';
  if (!isShown && reachesPastLastWeek(newest, dayOf(stampOf(device.now())))) {
    publish(services);
    enter({ phase: 'partlyRead' });
    await new Promise((resolve) => requestAnimationFrame(resolve));
  }
  await new Promise((resolve) => setTimeout(resolve, 0));
  // These read every record. Done part by part, they never hold up a tap.
  habitsOf(newest);
  albumsOf(newest);
}

/** Opens the diary once, however often it is called; after a failure it tries again. */
export async function start(): Promise<void> {
  const { phase } = useStartUpState.getState();
  if (phase !== 'idle' && phase !== 'failed') return;
  enter({ phase: 'opening' });

  const opened = await device
    .claimDiary(() => enter({ phase: 'openElsewhere' }))
    .then(() => openServices(device, showPart))
    .catch((fault: unknown) => failureFrom(fault, 'Spendroll could not read this device’s storage.'));
  if (!opened.ok) return enter({ phase: 'failed', reason: opened.reason });

  const { services, recovery } = opened.value;
  services.store.subscribe(() => publish(services));
  publish(services);
  enter({ phase: 'ready', recovery });
}

export function acknowledgeRecovery(): void {
  enter({ phase: 'ready' });
}
