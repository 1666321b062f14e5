import { usePathname } from 'expo-router';
import { useLayoutEffect } from 'react';
import { catchSecondTap } from '@/components/kit/DoubleTapShield';
import { useInterruptedEntry } from '@/hooks/entry/useInterruptedEntry';
import { useUpkeep } from '@/hooks/useStartUp';
import { useZoneChange } from '@/hooks/useZoneChange';

/** Work that goes on whichever screen is in front. A component, so that it redraws nothing else. */
export function Backstage(): null {
  const pathname = usePathname();
  const isInForm = /^\/(entry|record\/|recurring\/)/.test(pathname);
  useLayoutEffect(catchSecondTap, [pathname]);
  useUpkeep();
  useInterruptedEntry(isInForm);
  useZoneChange(isInForm);
  return null;
}
