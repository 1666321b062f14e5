import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../useDiary';

/** Whether the camera is denied, and a way to look again. It also looks on return from system settings. */
export function useCameraDenial(): [boolean, () => void] {
  const { device } = useServices();
  const [isDenied, setDenied] = useState(false);
  const check = useCallback(() => void device.picker.isCameraDenied().then(setDenied), [device]);

  useEffect(() => {
    check();
    return device.onPresence((inForeground) => inForeground && check());
  }, [device, check]);

  return [isDenied, check];
}
