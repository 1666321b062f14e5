import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import type { CreatedBackup, OutgoingFile, OutgoingKind } from '@/lib/actions/archive/outgoing';
import type { Progress, Watch } from '@/lib/basics/progress';
import type { Result } from '@/lib/basics/result';
import { announce } from '@/lib/state/notices';
import { useServices } from '../useDiary';
import { withArchive } from './withArchive';

export type { CreatedBackup, OutgoingKind };

type State =
  | { phase: 'idle' }
  | { phase: 'working'; kind: OutgoingKind; progress?: Progress }
  | { phase: 'backedUp'; file: CreatedBackup; shareError?: string }
  | { phase: 'failed'; kind: OutgoingKind; reason: string };

type Outgoing = {
  state: State;
  start(kind: OutgoingKind): void;
  share(file: CreatedBackup): void;
  /** Also cancels work that is under way. */
  dismiss(): void;
};

const NOT_SHARED = 'The share sheet could not be opened. Try again.';

/** Makes an export or a backup, and hands it over. The rest of the app can be used meanwhile. */
export function useOutgoingFile(): Outgoing {
  const services = useServices();
  const navigation = useNavigation();
  const [state, setState] = useState<State>({ phase: 'idle' });
  const work = useRef<AbortController>(undefined);

  /** The share sheet must not spring up over an entry. */
  function backInFront(): Promise<void> {
    if (navigation.isFocused()) return Promise.resolve();
    return new Promise((resolve) => {
      const stopListening = navigation.addListener('focus', () => resolve(stopListening()));
    });
  }

  function handOver({ path, mimeType }: OutgoingFile): Promise<string | undefined> {
    return services.device.fileExchange.handOver(path, mimeType).then(
      () => undefined,
      () => NOT_SHARED,
    );
  }

  async function share(file: CreatedBackup): Promise<void> {
    const shareError = await handOver(file);
    setState((shown) => (shown.phase === 'backedUp' ? { ...shown, shareError } : shown));
  }

  async function start(kind: OutgoingKind): Promise<void> {
    work.current?.abort();
    const { signal } = (work.current = new AbortController());
    const show = (progress?: Progress): void =>
      void (signal.aborted || setState({ phase: 'working', kind, progress }));
    const watch: Watch = { signal, onProgress: show };
    show();
    const made = await withArchive((archive): Promise<Result<OutgoingFile | CreatedBackup>> =>
      kind === 'zip' ? archive.createBackup(services, watch) : archive.createExport(services, kind, watch),
    );
    await backInFront();
    if (signal.aborted) return;
    if (!made.ok) return setState({ phase: 'failed', kind, reason: made.reason });

    if ('manifest' in made.value) return setState({ phase: 'backedUp', file: made.value });
    show({ stage: 'File created', percent: 100 });
    const reason = await handOver(made.value);
    setState(reason ? { phase: 'failed', kind, reason } : { phase: 'idle' });
    if (!reason) announce(`${kind.toUpperCase()} file created`);
  }

  return {
    state,
    start: (kind) => void start(kind),
    share: (file) => void share(file),
    dismiss() {
      work.current?.abort();
      setState({ phase: 'idle' });
    },
  };
}
