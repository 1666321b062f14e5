import { useEffect } from 'react';
import { start, useStartUpState, type StartUp } from '@/lib/state/startUp';
import { startUpkeep } from '@/lib/state/upkeep';
import { useServices } from './useDiary';
import { useInTab } from './useSeenDiary';

export { acknowledgeRecovery, start as retryStartUp } from '@/lib/state/startUp';

export function useStartUp(): StartUp {
  useEffect(() => void start(), []);
  return useStartUpState();
}

/** False for the moment after launch in which a long diary's older months are still being read. */
export function useIsDiaryWhole(): boolean {
  return useInTab(useStartUpState).phase === 'ready';
}

export function useUpkeep(): void {
  const services = useServices();
  const isWhole = useIsDiaryWhole();
  useEffect(() => (isWhole ? startUpkeep(services) : undefined), [services, isWhole]);
}
