import { signedMinorOf } from '@/lib/basics/amountSign';
import type { Separators } from '@/lib/basics/money';
import { failure, success, type Result } from '@/lib/basics/result';
import { readWholeNumber } from '@/lib/basics/wholeNumber';
import type { Moment } from './change';
import { withSettings } from './settings';
import type { Balance, Diary } from './shape';

/** Where a balance is held. */
export type Pocket = Pick<Balance, 'means' | 'currency'>;

export function readBalance(
  { means, currency }: Pocket,
  text: string,
  separators: Separators,
): Result<number> {
  const amount = signedMinorOf(text, currency, separators);
  return amount.ok && amount.value < 0 && means !== 'bank'
    ? failure('Only the bank balance can be below zero')
    : amount;
}

export function withoutBalance(diary: Diary, { means, currency }: Pocket): Diary {
  const balances = diary.balances.filter((other) => other.means !== means || other.currency !== currency);
  return { ...diary, balances };
}

/** Sets a balance as of now, even to what it was. */
export function withBalance(
  diary: Diary,
  { means, currency }: Pocket,
  amount: number,
  moment: Moment,
): Diary {
  const { balances } = withoutBalance(diary, { means, currency });
  return {
    ...diary,
    balances: [...balances, { means, amount, currency, updatedAt: moment.now().toISOString() }],
  };
}

export function withStatementDay(diary: Diary, text: string): Result<Diary> {
  const day = readWholeNumber('The statement day', text, 1, 28);
  return day.ok ? success(withSettings(diary, { cardStatementDay: day.value })) : day;
}
