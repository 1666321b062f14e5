import type { ReactNode } from 'react';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { useEntryStart } from '@/hooks/entry/useEntryStart';
import type { EntryParams } from '@/hooks/navigation';
import { RecordEntry } from './RecordEntry';

/** With `id`, the record to edit. */
type Props = EntryParams & { id?: string };

export function EntryScreen(params: Props): ReactNode {
  const start = useEntryStart(params);
  if (!start)
    return (
      <DeadEnd title="This record is gone" text="It has been deleted, or it belongs to another diary." />
    );
  return <RecordEntry start={start} />;
}
