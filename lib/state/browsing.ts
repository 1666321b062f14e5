import { create } from 'zustand';
import type { Month } from '@/lib/basics/time';

type Browsing = {
  /** Of the Calendar and the Dashboard alike. Without one they follow today. */
  month?: Month;
  currency?: string;
  isAlbumShown: boolean;
};

/** Where the user has turned to in the tabs. It lasts until the app is closed. */
export const useBrowsing = create<Browsing>(() => ({ isAlbumShown: false }));
