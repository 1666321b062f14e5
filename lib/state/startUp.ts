import { create } from 'zustand';
import { failureFrom } from '@/lib/basics/faults';
import { device } from '@/lib/device';
import type { OpenedStore } from '@/lib/ports/recordStore';
import { publish } from './live';
import { openServices } from './openServices';

export type StartUp =
  | { phase: 'idle' | 'opening' | 'openElsewhere' }
  | { phase: 'failed'; reason: string }
  | { phase: 'ready'; recovery?: OpenedStore['recovery'] };

export const useStartUpState = create<StartUp>(() => ({ phase: 'idle' }));

const enter = (state: StartUp): void => useStartUpState.setState(state, true);

/** Opens the diary once, however often it is called; after a failure it tries again. */
export async function start(): Promise<void> {
  const { phase } = useStartUpState.getState();
  if (phase !== 'idle' && phase !== 'failed') return;
  enter({ phase: 'opening' });

  const opened = await device
    .claimDiary(() => enter({ phase: 'openElsewhere' }))
    .then(() => openServices(device))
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
