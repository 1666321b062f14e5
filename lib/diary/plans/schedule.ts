import { failure, success, type Result } from '@/lib/basics/result';
import { dayOf } from '@/lib/basics/time';
import { stampLabel } from '@/lib/basics/timeLabels';
import type { DiaryRecord } from '../shape';
import { divideRest, type ShowAmount } from './divide';
import { isMoved, paymentNumber, startOf, type Plan, type Portion } from './plan';

type Own = Pick<DiaryRecord, 'reimbursed' | 'rating'>;

/** The amount, share and date are the whole plan's; paid back and the rating are those of the payment `id`. */
type Terms = Portion & Own & Pick<DiaryRecord, 'id' | 'currency' | 'occurredAt'> & { months?: number };

/** A payment as it is to be. One without an id is new. */
export type Payment = Portion & Own & { id?: string; number: number; isPast: boolean };

type PlanErrors = Partial<
  Record<'amount' | 'share' | 'paidBack' | 'months' | 'currency' | 'occurredAt', string>
>;

const PAST_STAYS = 'Payments before today stay as they are';
const NEW_PAYMENT = { amount: 0, reimbursed: 0, rating: 'none', isPast: false } as const;

function standingPayments({ id, reimbursed, rating }: Terms, plan: Plan | undefined): Payment[] {
  if (!plan) return [{ ...NEW_PAYMENT, id, reimbursed, rating, number: 1 }];
  return plan.payments.map((record) => ({
    ...record,
    ...(record.id === id && { reimbursed, rating }),
    number: paymentNumber(plan.instalment, record),
    isPast: dayOf(record.occurredAt) < plan.today,
  }));
}

function pastErrors(terms: Terms, plan: Plan, lastPast: number): PlanErrors | undefined {
  const { currency } = plan.instalment;
  if (terms.currency !== currency)
    return { currency: `${PAST_STAYS}, so the currency must stay ${currency}` };
  if (isMoved(plan, terms.occurredAt))
    return { occurredAt: `${PAST_STAYS}, so the date must stay ${stampLabel(startOf(plan), plan.today)}` };
  if ((terms.months ?? 0) < lastPast)
    return { months: `Instalment months must be at least ${Math.max(2, lastPast)}. ${PAST_STAYS}` };
  return undefined;
}

function droppingError(dropped: readonly Payment[], left: number): string | undefined {
  if (left === 0) return 'Instalment months must reach a payment that has not been deleted';
  const marked = dropped.find(({ reimbursed, rating }) => reimbursed > 0 || rating !== 'none');
  const loss = marked?.reimbursed ? 'what was paid back on it' : 'its rating';
  return marked && `Payment ${marked.number} would go, with ${loss}. Clear that first, or keep its month`;
}

function paidBackError(payments: readonly Payment[], openId: string, show: ShowAmount): string | undefined {
  const over = payments.find(({ amount, splitShare, reimbursed }) => reimbursed > (splitShare ?? amount));
  if (!over) return undefined;
  const most = show(over.splitShare ?? over.amount);
  return over.id === openId
    ? `Paid back cannot be more than ${over.splitShare ? 'my share of ' : ''}this payment, ${most}`
    : `Paid back on payment ${over.number} is ${show(over.reimbursed)}, more than the ${most} it would come to`;
}

/**
 * The payments that `terms` make of a new plan or a standing one. Those before today stay, and a deleted
 * one stays deleted. Without `months`, the open payment is left alone to carry the whole.
 */
export function schedulePayments(
  terms: Terms,
  plan: Plan | undefined,
  show: ShowAmount,
): Result<Payment[], PlanErrors> {
  const { months = 0 } = terms;
  const standing = standingPayments(terms, plan);
  const past = standing.filter(({ isPast }) => isPast);
  const refused = plan && past.length > 0 && pastErrors(terms, plan, past.at(-1)!.number);
  if (refused) return failure(refused);

  const before = plan?.instalment;
  const stays = ({ id, number }: Payment): boolean => (months ? number <= months : id === terms.id);
  const coming = standing.filter((payment) => stays(payment) && !payment.isPast);
  for (let number = (before?.months ?? 1) + 1; number <= months; number++)
    coming.push({ ...NEW_PAYMENT, number });
  const dropping = droppingError(
    standing.filter((payment) => !stays(payment)),
    past.length + coming.length,
  );
  if (dropping) return failure({ months: dropping });

  const isAsBefore =
    before?.total === terms.amount && before.splitShare === terms.splitShare && before.months === months;
  const portions = isAsBefore ? success(coming) : divideRest(terms, past, coming.length, show);
  if (!portions.ok) return portions;

  const payments = [...past, ...coming.map((payment, index) => ({ ...payment, ...portions.value[index] }))];
  const paidBack = paidBackError(payments, terms.id, show);
  return paidBack ? failure({ paidBack }) : success(payments);
}
