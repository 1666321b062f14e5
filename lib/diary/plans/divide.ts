import { divideEvenly } from '@/lib/basics/money';
import { failure, success, type Result } from '@/lib/basics/result';
import { counted } from '@/lib/basics/text';
import { addUp, type Portion } from './plan';

/** Puts minor units into words for an error. */
export type ShowAmount = (amount: number) => string;

/** The remainder goes on the first, and what of a share would exceed its payment moves to the next. */
function divide(total: number, share: number | undefined, count: number): Portion[] {
  const shares = share === undefined ? undefined : divideEvenly(share, count);
  let carried = 0;
  return divideEvenly(total, count).map((amount, index) => {
    if (!shares) return { amount, splitShare: undefined };
    const wanted = shares[index]! + carried;
    carried = Math.max(0, wanted - amount);
    return { amount, splitShare: wanted - carried };
  });
}

/** Why `count` payments of at least one minor unit cannot bring `paid` up to `wanted`, if they cannot. */
function shortfall(
  subject: string,
  { wanted, paid, count }: { wanted: number; paid: number; count: number },
  show: ShowAmount,
): string | undefined {
  if (count === 0 ? wanted === paid : wanted >= paid + count) return undefined;
  const payments = counted(count, 'payment');
  if (paid === 0) return `${subject} must be at least ${show(count)} to make ${payments}`;
  return count === 0
    ? `${subject} must be ${show(paid)}: that was paid before today, and no payment is left to change`
    : `${subject} must be at least ${show(paid + count)}, since ${show(paid)} was paid before today, with ${payments} to go`;
}

/** What the `past` payments leave of the whole, as `count` portions. */
export function divideRest(
  { amount, splitShare }: Portion,
  past: readonly Portion[],
  count: number,
  show: ShowAmount,
): Result<Portion[], { amount?: string; share?: string }> {
  const paid = addUp(past);
  const totalError = shortfall('The total', { wanted: amount, paid: paid.total, count }, show);
  if (totalError) return failure({ amount: totalError });

  const rest = amount - paid.total;
  if (splitShare === undefined) return success(divide(rest, undefined, count));

  const shareError = shortfall('My share', { wanted: splitShare, paid: paid.share, count }, show);
  if (shareError) return failure({ share: shareError });
  if (splitShare > paid.share + rest) {
    return failure({
      share: `My share can be at most ${show(paid.share + rest)}, since payments before today keep theirs`,
    });
  }
  return success(divide(rest, splitShare - paid.share, count));
}
