import { isBlank, minorOf, type AmountInput } from '@/lib/basics/amountInput';
import { showFigure, type Separators } from '@/lib/basics/money';
import { failure, success, type Result } from '@/lib/basics/result';
import { readWholeNumber } from '@/lib/basics/wholeNumber';
import { schedulePayments, type Payment } from '../plans/schedule';
import type { DiaryRecord } from '../shape';
import type { EntryErrors, EntryValues } from './values';

type AmountFields = Pick<EntryValues, 'amount' | 'share' | 'paidBack' | 'currency'>;
type Amounts = Pick<DiaryRecord, 'amount' | 'splitShare' | 'reimbursed'>;

/** An entry that is no plan has one payment. */
export type CheckedMoney = { amounts: Amounts; months?: number; payments: Payment[] };

/** The three amounts in minor units, each within its bounds. None is ever clamped. */
export function checkAmounts(values: AmountFields, separators: Separators): Result<Amounts, EntryErrors> {
  const errors: EntryErrors = {};
  const read = (field: keyof EntryErrors, input: AmountInput): number | undefined => {
    const minor = minorOf(input, values.currency, separators);
    if (minor.ok) return minor.value;
    if (field === 'amount' || !isBlank(input)) errors[field] = minor.reason;
    return undefined;
  };
  const amount = read('amount', values.amount);
  const splitShare = read('share', values.share);
  const reimbursed = read('paidBack', values.paidBack) ?? 0;

  if (amount === 0) errors.amount = 'Enter an amount above zero';
  if (splitShare === 0) errors.share = 'My share must be above zero';
  if (!amount) return failure(errors);

  if (splitShare && splitShare > amount) errors.share = 'My share cannot be more than the amount';
  if (reimbursed > (splitShare ?? amount)) {
    errors.paidBack = `Paid back cannot be more than ${splitShare === undefined ? 'the amount' : 'my share'}`;
  }
  return Object.keys(errors).length > 0 ? failure(errors) : success({ amount, splitShare, reimbursed });
}

function checkMonths({ months, repeats }: EntryValues): Result<number | undefined> {
  if (months.trim() === '') return success(undefined);
  if (repeats) return failure('Instalment months and Repeat monthly cannot be used together');
  return readWholeNumber('Instalment months', months, 2, 36);
}

/** The amounts, and the payments that they make. */
export function checkMoney(values: EntryValues, separators: Separators): Result<CheckedMoney, EntryErrors> {
  const { id, currency, occurredAt, rating, plan } = values;
  const amounts = checkAmounts(values, separators);
  const months = checkMonths(values);
  if (!amounts.ok || !months.ok)
    return failure({ ...(!amounts.ok && amounts.reason), ...(!months.ok && { months: months.reason }) });

  const terms = { id, currency, occurredAt, rating, ...amounts.value, months: months.value };
  const payments = schedulePayments(terms, plan, (amount) => showFigure({ amount, currency }, separators));
  return payments.ok
    ? success({ amounts: amounts.value, months: months.value, payments: payments.value })
    : payments;
}
