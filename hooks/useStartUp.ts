import { useEffect } from 'react';
import { start, useStartUpState, type StartUp } from '@/lib/state/startUp';
import { startUpkeep } from '@/lib/state/upkeep';
import { useServices } from './useDiary';

export { acknowledgeRecovery, start as retryStartUp } from '@/lib/state/startUp';

export function useStartUp(): StartUp {
  useEffect(() => void start(), []);
  return useStartUpState();
}

export function useUpkeep(): void {
  const services = useServices();
  useEffect(() => startUpkeep(services), [services]);
}
