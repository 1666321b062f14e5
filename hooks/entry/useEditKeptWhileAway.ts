import { useEffect } from 'react';
import { useServices } from '../useDiary';
import type { EntryForm } from './useEntryForm';

/** The system may kill the app while it is out of sight, so a changed edit goes to disk until it is back. */
export function useEditKeptWhileAway(hasUnsavedEdit: boolean, { latest, phase }: EntryForm): void {
  const { device, drafts } = useServices();
  useEffect(() => {
    if (!hasUnsavedEdit) return undefined;
    return device.onPresence((inForeground) => {
      const values = latest();
      const kept = drafts.all().find((draft) => draft.values.id === values.id);
      if (!inForeground && !kept && phase() === 'open') void drafts.keep({ values, awaiting: 'return' });
      if (inForeground && kept?.awaiting === 'return') void drafts.discard(values.id);
    });
  }, [hasUnsavedEdit, device, drafts, latest, phase]);
}
