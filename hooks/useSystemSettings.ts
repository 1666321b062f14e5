import { useServices } from './useDiary';

/** Opens the app's page in the phone's settings, where a denied permission can be given. */
export function useSystemSettings(): () => void {
  return useServices().device.openSystemSettings;
}
