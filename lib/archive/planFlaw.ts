import { addUp, paymentNumber } from '@/lib/diary/plans/plan';
import { allRecords } from '@/lib/diary/records';
import type { Diary, DiaryRecord, Instalment } from '@/lib/diary/shape';

function agrees(plan: Instalment, payments: readonly DiaryRecord[]): boolean {
  const numbers = payments.map((payment) => paymentNumber(plan, payment));
  const { total, share } = addUp(payments);
  return (
    total === plan.total &&
    share === (plan.splitShare ?? plan.total) &&
    payments.every(({ currency }) => currency === plan.currency) &&
    numbers.every((number) => number >= 1 && number <= plan.months) &&
    new Set(numbers).size === numbers.length
  );
}

/** The first way in which instalment plans and their payments disagree, if any. */
export function planFlaw(diary: Diary): string | undefined {
  const payments = new Map(diary.instalments.map(({ id }): [string, DiaryRecord[]] => [id, []]));
  for (const record of allRecords(diary)) {
    const siblings = payments.get(record.parentId ?? '');
    if (record.kind === 'instalment' ? !siblings : siblings) {
      return `the record “${record.id}” ${siblings ? 'is in a plan but is no payment' : 'is a payment of no plan'}`;
    }
    siblings?.push(record);
  }
  const odd = diary.instalments.find((plan) => !agrees(plan, payments.get(plan.id)!));
  return odd && `the instalment plan “${odd.id}” does not agree with its payments`;
}
