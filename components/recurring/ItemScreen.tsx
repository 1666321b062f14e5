import { useState, type ReactNode } from 'react';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { useDiaryPart } from '@/hooks/useDiary';
import { byId } from '@/lib/basics/cached';
import { ItemEditor } from './ItemEditor';

type Props = { id: string };

export function ItemScreen({ id }: Props): ReactNode {
  // As it was on arrival, so that the form stays while the screen closes after a delete.
  const [item] = useState(useDiaryPart((diary) => byId(diary.recurring, id)));
  if (!item)
    return <DeadEnd title="This item is gone" text="It has been deleted, or it belongs to another diary." />;
  return <ItemEditor item={item} />;
}
