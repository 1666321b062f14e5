import { useEffect } from 'react';
import { useStableCallback } from '@/hooks/useStableCallback';

const backTakers: (() => void)[] = [];

window.navigation?.addEventListener('navigate', (event) => {
  const onBack = backTakers.at(-1);
  if (!onBack || event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  onBack();
});

/** Takes over the browser's Back. Of several callers, the latest gets it. */
export function useBrowserBack(isOn: boolean, onBack: () => void): void {
  const taker = useStableCallback(onBack);
  useEffect(() => {
    if (!isOn) return undefined;
    backTakers.push(taker);
    return () => void backTakers.splice(backTakers.indexOf(taker), 1);
  }, [isOn, taker]);
}

export function useAskBeforeReload(isOn: boolean): void {
  useEffect(() => {
    const ask = (event: Event): void => event.preventDefault();
    if (isOn) window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isOn]);
}
