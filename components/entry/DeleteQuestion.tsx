import type { ReactNode } from 'react';
import { Question } from '@/components/kit/Question';
import { success } from '@/lib/basics/result';
import type { Change } from '@/lib/diary/change';
import { deleteRecord } from '@/lib/diary/plans/instalments';

type Props = {
  id: string;
  /** Of the record's plan, or 1. */
  payments: number;
  isInstance: boolean;
  onRemove(removal: Change): void;
  onCancel(): void;
};

export function DeleteQuestion({ id, payments, isInstance, onRemove, onCancel }: Props): ReactNode {
  const removeOne = (): void => onRemove((diary) => success(deleteRecord(diary, id, 'thisOne')));
  const removeAll = (): void => onRemove((diary) => success(deleteRecord(diary, id, 'wholePlan')));
  return payments > 1 ? (
    <Question
      title={`Delete all ${payments} payments?`}
      text="If only this one is deleted, the plan’s total drops by it."
      answers={[
        { label: 'Only this one', onPress: removeOne },
        { label: 'All payments', onPress: removeAll },
      ]}
      onCancel={onCancel}
    />
  ) : (
    <Question
      title="Delete this record?"
      text={
        isInstance ? 'Other months stay as they are. Recurring items are stopped in Settings.' : undefined
      }
      answers={[{ label: 'Delete', onPress: removeOne }]}
      onCancel={onCancel}
    />
  );
}
