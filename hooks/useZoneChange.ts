import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useServices } from './useDiary';
import { useStableCallback } from './useStableCallback';

/** Hermes keeps the time zone that it started in, so after a journey the app's JavaScript starts anew. */
export function useZoneChange(isInForm: boolean): void {
  const { device } = useServices();
  const restart = useStableCallback(() => isInForm || reloadAppAsync('The time zone has changed'));
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    const startedIn = getCalendars()[0].timeZone;
    return device.onPresence((inForeground) => {
      if (inForeground && getCalendars()[0].timeZone !== startedIn) void restart();
    });
  }, [device, restart]);
}
