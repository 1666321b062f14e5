import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that always runs the latest `callback` and keeps its identity, so memoised children rest. */
export function useStableCallback<Args extends unknown[], Value>(
  callback: (...args: Args) => Value,
): (...args: Args) => Value {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
