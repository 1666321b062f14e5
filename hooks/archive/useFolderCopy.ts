import { useState } from 'react';
import { failureFrom } from '@/lib/basics/faults';
import { useServices } from '../useDiary';

type CopyState = { isCopying?: boolean; isCopied?: boolean; error?: string };

/** Copies one of the app's files to a folder that the user chooses. Undefined where the device has no need of it. */
export function useFolderCopy(path: string): (CopyState & { copy(): void }) | undefined {
  const { copyToFolder } = useServices().device.fileExchange;
  const [state, setState] = useState<CopyState>({});
  if (!copyToFolder) return undefined;
  return {
    ...state,
    copy() {
      if (state.isCopying) return;
      setState({ isCopying: true });
      copyToFolder(path).then(
        (isCopied) => setState({ isCopied }),
        (fault: unknown) =>
          setState({
            error: failureFrom(fault, 'The file could not be saved there. Try another folder.').reason,
          }),
      );
    },
  };
}
