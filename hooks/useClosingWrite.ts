import { useRef, useState } from 'react';
import type { Result } from '@/lib/basics/result';
import { goBack } from './navigation';
import { useStableCallback } from './useStableCallback';

type Phase = 'open' | 'writing' | 'finished';

export type ClosingWrite = {
  /** Why the last Save or Delete did not reach the disk. */
  failure?: string;
  /** Runs the write that ends the form, once, and closes the screen if it succeeds. */
  finishWith(write: () => Promise<Result<unknown>>): Promise<void>;
  phase(): Phase;
};

/** How a form's screen ends. `onWritten` runs just before it closes. */
export function useClosingWrite(onWritten?: () => void): ClosingWrite {
  const phase = useRef<Phase>('open');
  const [failure, setFailure] = useState<string>();
  return {
    failure,
    phase: useStableCallback(() => phase.current),
    finishWith: useStableCallback(async (write) => {
      if (phase.current !== 'open') return;
      phase.current = 'writing';
      const written = await write();
      phase.current = written.ok ? 'finished' : 'open';
      if (!written.ok) return setFailure(written.reason);
      onWritten?.();
      goBack();
    }),
  };
}
