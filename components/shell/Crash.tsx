import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { DeadEnd } from './DeadEnd';

/** Takes the place of a screen that has thrown. */
export function Crash({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <DeadEnd
      title="This screen could not be shown"
      text="Everything that you have saved is safe."
      onLeave={() => void retry()}
    />
  );
}
