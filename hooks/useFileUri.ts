import { useEffect, useState } from 'react';
import { useServices } from './useDiary';

/** An address that an image view can show: undefined while it is looked up, null if the file is gone. */
export function useFileUri(path: string): string | null | undefined {
  const { disk } = useServices().device;
  const [found, setFound] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    let isWanted = true;
    const lookUp = disk.address(path).catch(() => undefined);
    void lookUp.then((address) => isWanted && setFound({ path, uri: address?.uri ?? null }));
    return () => {
      isWanted = false;
      void lookUp.then((address) => address?.release());
    };
  }, [disk, path]);

  return found?.path === path ? found.uri : undefined;
}
