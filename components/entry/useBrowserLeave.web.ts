import { useEffect } from 'react';
import { goBack } from '@/hooks/navigation';

/** Sends the browser's Back through the navigator, which can then ask, and has the browser ask before a reload. */
export function useBrowserLeave(isGuarded: () => boolean): void {
  useEffect(() => {
    const listening = new AbortController();
    const options = { signal: listening.signal };
    window.addEventListener('beforeunload', (event) => isGuarded() && event.preventDefault(), options);
    window.navigation?.addEventListener(
      'navigate',
      (event) => {
        if (event.navigationType !== 'traverse' || !event.cancelable || !isGuarded()) return;
        event.preventDefault();
        goBack();
      },
      options,
    );
    return () => listening.abort();
  }, [isGuarded]);
}
