import type { ReactNode } from 'react';
import { DeadEnd } from '@/components/shell/DeadEnd';

export default function UnknownRoute(): ReactNode {
  return <DeadEnd title="There is no such page" text="The address may be mistyped or out of date." />;
}
