import { useInterruptedEntry } from '@/hooks/entry/useInterruptedEntry';
import { useUpkeep } from '@/hooks/useStartUp';

/** Work that goes on whichever screen is in front. A component, so that it redraws nothing else. */
export function Backstage(): null {
  useUpkeep();
  useInterruptedEntry();
  return null;
}
