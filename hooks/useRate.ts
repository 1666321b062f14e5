import { rateRecord } from '@/lib/diary/rating';
import type { Rating } from '@/lib/diary/shape';
import { useChange } from './useDiary';
import { announce } from './useNotice';

/** Saves a rating and tells whether that worked. A failure becomes a notice. */
export function useRate(): (id: string, rating: Rating) => Promise<boolean> {
  const change = useChange();
  return async (id, rating) => {
    const saved = await change((diary, moment) => rateRecord(diary, id, rating, moment));
    if (!saved.ok) announce(saved.reason);
    return saved.ok;
  };
}
