import type { Device } from '@/lib/ports/device';

/** A phone runs one copy of the app, so the diary is always its own. */
export const claimDiary: Device['claimDiary'] = () => Promise.resolve();
