import type { ReactNode } from 'react';
import { useRestore } from '@/hooks/archive/useRestore';
import { RestoreQuestion } from './RestoreQuestion';

type Props = { children(choose: () => void): ReactNode };

/** A restore, started by whatever control `children` draws. */
export function Restore({ children }: Props): ReactNode {
  const { state, choose, cancel } = useRestore();
  return (
    <>
      {children(choose)}
      {state && <RestoreQuestion state={state} onCancel={cancel} />}
    </>
  );
}
