import { useEffect, useState } from 'react';
import type { Day } from '@/lib/basics/time';
import type { RollAccess, RollPhoto } from '@/lib/ports/pictures';
import { useServices } from './useDiary';
import { announce } from './useNotice';

export type { RollPhoto };
export type DayPhotos = { day: Day; access: RollAccess | 'failed'; photos: RollPhoto[] };

type DayPhotosState = { found?: DayPhotos; lookAgain(): void; chooseMore(): Promise<void> };

/** The device's photos of a day; `found` is undefined while they load. */
export function useDayPhotos(day: Day): DayPhotosState {
  const { device } = useServices();
  const [found, setFound] = useState<DayPhotos>();
  const [request, setRequest] = useState({});
  const lookAgain = (): void => setRequest({});
  const canList = found?.access === 'all' || found?.access === 'limited';

  useEffect(() => {
    let isWanted = true;
    async function look(): Promise<DayPhotos> {
      // A query does not check the permission, and a denial would look like an empty day.
      const access = await device.cameraRoll.access();
      const isAllowed = access === 'all' || access === 'limited';
      return { day, access, photos: isAllowed ? await device.cameraRoll.photosOn(day) : [] };
    }
    void look()
      .catch((): DayPhotos => ({ day, access: 'failed', photos: [] }))
      .then((photos) => isWanted && setFound(photos));
    return () => {
      isWanted = false;
    };
  }, [device, day, request]);

  useEffect(() => device.onPresence((inForeground) => inForeground && setRequest({})), [device]);
  useEffect(
    () => (canList ? device.cameraRoll.subscribe(() => setRequest({})) : undefined),
    [device, canList],
  );

  return {
    found: found?.day === day ? found : undefined,
    lookAgain,
    async chooseMore() {
      const chosen = await device.cameraRoll.chooseMore();
      if (chosen.ok) lookAgain();
      else announce(chosen.reason);
    },
  };
}
