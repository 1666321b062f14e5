import type { ReactNode } from 'react';
import { RoundButton } from '@/components/kit/RoundButton';
import { openRecord } from '@/hooks/navigation';

type Props = { id: string };

/** Opens the record on a card. It is not on the card itself, where a swipe could end as a tap. */
export function EditButton({ id }: Props): ReactNode {
  return <RoundButton icon="pencil-outline" label="Open record" onPress={() => openRecord(id)} />;
}
