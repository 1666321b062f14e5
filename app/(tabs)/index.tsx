import type { ReactNode } from 'react';
import { Timeline } from '@/components/timeline/Timeline';

export default function SpendingRoute(): ReactNode {
  return <Timeline />;
}
