import type { ReactNode } from 'react';
import { Question } from '@/components/kit/Question';
import { success } from '@/lib/basics/result';
import type { Change } from '@/lib/diary/change';
import { removeRecord } from '@/lib/diary/records';

type Props = { id: string; onRemove(removal: Change): void; onCancel(): void };

export function DeleteQuestion({ id, onRemove, onCancel }: Props): ReactNode {
  return (
    <Question
      title="Delete this record?"
      answers={[{ label: 'Delete', onPress: () => onRemove((diary) => success(removeRecord(diary, id))) }]}
      onCancel={onCancel}
    />
  );
}
