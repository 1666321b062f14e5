import { useEffect, useState } from 'react';
import type { Diary } from '@/lib/diary/shape';
import { useServices } from './useDiary';

/**
 * Returns the first defined result of `selector`. While the result is undefined, `selector` runs again after
 * each write. After that it is fixed, so a form stays mounted while its screen closes after a delete.
 */
export function useDiarySnapshot<Snapshot>(
  selector: (diary: Diary) => Snapshot | undefined,
): Snapshot | undefined {
  const { store } = useServices();
  const [snapshot, setSnapshot] = useState(() => selector(store.diary()));

  useEffect(() => {
    if (snapshot !== undefined) return;
    return store.subscribe((revision) => setSnapshot(selector(revision.after)));
  }, [selector, snapshot, store]);

  return snapshot;
}
