import { create } from 'zustand';
import type { DiaryRecord, PhotoSource } from '@/lib/diary/shape';
import type { PickedImage } from '@/lib/ports/pictures';

type HandOff = {
  /** For Record Entry: an image to import, or without one, the source to open at once. */
  photo?: { source: PhotoSource; image?: PickedImage };
  /** For the Timeline: the record to bring into view. */
  landed?: Pick<DiaryRecord, 'id' | 'occurredAt'>;
};

/** What one screen leaves for the next, and a link or a reload must not be able to repeat. */
export const useHandOff = create<HandOff>(() => ({}));
