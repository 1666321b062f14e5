import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import type { RestoreOffer } from '@/lib/actions/archive/restore';
import type { Progress } from '@/lib/basics/progress';
import { counted } from '@/lib/basics/text';
import type { ChosenFile } from '@/lib/ports/fileExchange';
import { announce, dismissNotice } from '@/lib/state/notices';
import { useServices } from '../useDiary';
import { withArchive } from './withArchive';

export type RestoreState =
  | { phase: 'opening' }
  | { phase: 'asking'; manifest: RestoreOffer['manifest']; replace(): void }
  | { phase: 'restoring'; progress?: Progress }
  | { phase: 'failed'; reason: string };

type Restore = { state: RestoreState | undefined; choose(): void; cancel(): void };

/** From choosing a file to the restored diary. `state` is undefined while there is nothing to show. */
export function useRestore(): Restore {
  const services = useServices();
  const [state, setState] = useState<RestoreState>();
  const work = useRef<AbortController>(undefined);

  function isConfirmed({ manifest }: RestoreOffer, signal: AbortSignal): Promise<boolean> {
    return new Promise((resolve) => {
      if (signal.aborted) return resolve(false);
      signal.addEventListener('abort', () => resolve(false));
      setState({ phase: 'asking', manifest, replace: () => resolve(true) });
    });
  }

  /** Gives the reason, if it fails. */
  async function restoreFrom(chosen: ChosenFile, signal: AbortSignal): Promise<string | void> {
    setState({ phase: 'opening' });
    const offer = await withArchive((archive) => archive.offerRestore(services, chosen));
    if (!offer.ok) return offer.reason;
    if (!(await isConfirmed(offer.value, signal))) return offer.value.decline();

    // An Undo belongs to the diary that is leaving.
    dismissNotice();
    const show = (progress?: Progress): void =>
      void (signal.aborted || setState({ phase: 'restoring', progress }));
    show();
    const restored = await offer.value.accept({ signal, onProgress: show });
    if (!restored.ok) return restored.reason;
    // Said even if Cancel came too late.
    announce(`Restored ${counted(offer.value.manifest.counts.records, 'record')}`);
    void Image.clearMemoryCache();
  }

  async function choose(): Promise<void> {
    // The picker throws when it is asked twice, as a double tap would.
    if (work.current && !work.current.signal.aborted) return;
    const { signal } = (work.current = new AbortController());
    const reason = await services.device.fileExchange.choose().then(
      (chosen) => chosen && restoreFrom(chosen, signal),
      () => 'That file could not be chosen. Try again.',
    );
    if (signal.aborted) return;
    work.current = undefined;
    setState(reason ? { phase: 'failed', reason } : undefined);
  }

  return {
    state,
    choose: () => void choose(),
    cancel() {
      work.current?.abort();
      setState(undefined);
    },
  };
}
