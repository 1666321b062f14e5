import type { ReactNode } from 'react';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { useDiarySnapshot } from '@/hooks/useDiarySnapshot';
import { byId } from '@/lib/basics/cached';
import { ItemEditor } from './ItemEditor';

type Props = { id: string };

export function ItemScreen({ id }: Props): ReactNode {
  const item = useDiarySnapshot((diary) => byId(diary.recurring, id));
  if (!item)
    return <DeadEnd title="This item is gone" text="It has been deleted, or it belongs to another diary." />;
  return <ItemEditor item={item} />;
}
