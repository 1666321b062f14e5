import { useRef, useState } from 'react';
import { importStickers } from '@/lib/actions/importStickers';
import { useServices } from '../useDiary';

type ImportState = { progress?: string; error?: string };

/** Adds images from the library to a pack, one choice at a time. An error stays with its own pack. */
export function useStickerImport(packId: string | undefined): [ImportState, () => void] {
  const services = useServices();
  const [progress, setProgress] = useState<string>();
  const [refusal, setRefusal] = useState<{ packId: string; reason: string }>();
  const isBusy = useRef(false);

  async function addImages(): Promise<void> {
    if (!packId || isBusy.current) return;
    isBusy.current = true;
    const picked = await services.device.picker.chooseImages({ multiple: true });
    const added = picked.ok
      ? await importStickers(services, packId, picked.value, (number) =>
          setProgress(`Adding image ${number} of ${picked.value.length}`),
        )
      : picked;
    isBusy.current = false;
    setProgress(undefined);
    setRefusal(added.ok ? undefined : { packId, reason: added.reason });
  }

  const error = refusal?.packId === packId ? refusal?.reason : undefined;
  return [{ progress, error }, () => void addImages()];
}
