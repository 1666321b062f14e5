import { done } from '@/lib/basics/result';
import { compareText } from '@/lib/basics/text';
import { dayOf } from '@/lib/basics/time';
import type { CameraRoll, RollPhoto } from '@/lib/ports/pictures';
import { picker } from './picker';

// A page cannot list the device's photos, so its camera roll is those chosen since it was loaded.
const chosen = new Map<string, RollPhoto>();
const listeners = new Set<() => void>();

export const cameraRoll: CameraRoll = {
  access: async () => 'limited',
  photosOn: async (day) =>
    [...chosen.values()]
      .filter((photo) => dayOf(photo.takenAt) === day)
      .sort((a, b) => compareText(a.takenAt, b.takenAt)),
  async chooseMore() {
    const picked = await picker.chooseImages({ multiple: true });
    if (!picked.ok) return picked;
    for (const photo of picked.value as RollPhoto[]) chosen.set(photo.assetId, photo);
    listeners.forEach((listener) => listener());
    return done;
  },
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
