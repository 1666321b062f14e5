import type { ReactElement, ReactNode } from 'react';
import { Waiting } from '@/components/kit/Waiting';
import { useIsDiaryWhole } from '@/hooks/useStartUp';

type Props = { route: { name: string; params?: object }; children: ReactNode };

/** The Timeline and a new entry need only the newest months. */
function needsWholeDiary({ name, params }: Props['route']): boolean {
  return name === 'entry' ? !!params && 'like' in params : name !== '(tabs)' && name !== 'index';
}

function WholeDiaryGate({ route, children }: Props): ReactNode {
  return useIsDiaryWhole() || !needsWholeDiary(route) ? children : <Waiting />;
}

/** A navigator's `screenLayout`: holds back the screens that would be wrong on a part of the diary. */
export function gatedScreen({ route, children }: Props): ReactElement {
  return <WholeDiaryGate route={route}>{children}</WholeDiaryGate>;
}
