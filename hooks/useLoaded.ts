import { useEffect, useState } from 'react';

const modules = new Map<() => Promise<unknown>, unknown>();

/**
 * A module that launch does without, or undefined until it has arrived. `load` must be a constant.
 * React.lazy would do, but Suspense holds its fallback for 300 ms however soon the code is there.
 */
export function useLoaded<Module>(load: () => Promise<Module>): Module | undefined {
  const [state, setState] = useState<{ module?: unknown; fault?: unknown }>({ module: modules.get(load) });

  useEffect(() => {
    if (state.module) return;
    load().then(
      (module) => {
        modules.set(load, module);
        setState({ module });
      },
      (fault: unknown) => setState({ fault }),
    );
  }, [load, state.module]);

  if (state.fault) throw state.fault;
  return state.module as Module | undefined;
}
