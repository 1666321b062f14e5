import { router } from 'expo-router';
import { useEffect } from 'react';
import { useHandOff } from '@/lib/state/handOff';
import { useServices } from '../useDiary';
import { useStableCallback } from '../useStableCallback';

/** Brings back, with its photo, an entry whose app was stopped while it was out of sight. */
export function useInterruptedEntry(isInForm: boolean): void {
  const { device, drafts } = useServices();

  const bringBack = useStableCallback(async (isLaunch: boolean) => {
    const draft = drafts.all().find(({ awaiting }) => awaiting);
    const image = await device.picker.pendingImage();
    // An image that no entry waits for was picked as a sticker.
    const source = draft?.awaiting === 'return' ? undefined : draft?.awaiting;
    const photo = image && source && { image, source };
    if (!photo && !isLaunch) return;
    if (!draft) return device.picker.clearLeftovers();

    useHandOff.setState({ photo });
    if (isInForm) return;
    if (draft.values.isEdit) router.push({ pathname: '/record/[id]', params: { id: draft.values.id } });
    else router.push({ pathname: '/entry', params: { draft: draft.values.id } });
  });

  useEffect(() => {
    void bringBack(true);
    return device.onPresence((inForeground) => inForeground && void bringBack(false));
  }, [device, bringBack]);
}
