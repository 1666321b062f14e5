import { findRecord, replaceRecords } from '../records';
import type { Diary, Instalment } from '../shape';
import { instalmentOf, paymentsOf, addUp, type Portion } from './plan';

/** Sets an Instalment's total and share from its payments, so they cannot disagree. With none, it goes. */
export function withInstalment(
  diary: Diary,
  instalment: Omit<Instalment, 'total' | 'splitShare'>,
  payments: readonly Portion[],
): Diary {
  const others = diary.instalments.filter(({ id }) => id !== instalment.id);
  if (payments.length === 0) return { ...diary, instalments: others };
  const { total, share } = addUp(payments);
  const splitShare = payments.some((payment) => payment.splitShare) ? share : undefined;
  return { ...diary, instalments: [...others, { ...instalment, total, splitShare }] };
}

/** Deletes a record. For a payment that is the whole plan, or this one, by which the total and share drop. */
export function deleteRecord(diary: Diary, id: string, reach: 'thisOne' | 'wholePlan' = 'thisOne'): Diary {
  const record = findRecord(diary, id);
  if (!record) return diary;
  const instalment = instalmentOf(diary, record);
  if (!instalment) return replaceRecords(diary, [record], []);

  const payments = paymentsOf(diary, instalment);
  const going = reach === 'wholePlan' ? payments : [record];
  const left = payments.filter((payment) => !going.includes(payment));
  return withInstalment(replaceRecords(diary, going, []), instalment, left);
}
