import { isBlank, minorOf, type AmountInput } from '@/lib/basics/amountInput';
import type { Separators } from '@/lib/basics/money';
import { failure, success, type Result } from '@/lib/basics/result';
import { tidyText } from '@/lib/basics/text';
import { lengthError, LIMITS } from '../limits';
import type { DiaryRecord, Photo } from '../shape';
import type { EntryValues } from './values';

type AmountFields = Pick<EntryValues, 'amount' | 'share' | 'paidBack' | 'currency'>;
type Amounts = Pick<DiaryRecord, 'amount' | 'splitShare' | 'reimbursed'>;

export type EntryErrors = Partial<Record<keyof EntryValues, string>>;

/** An entry that is fit to be saved. */
export type CheckedEntry = {
  fields: Omit<DiaryRecord, 'photoId' | 'kind' | 'parentId' | 'createdAt' | 'updatedAt'>;
  photo?: Photo;
};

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

/** The entry as it will be stored, or every error at once. */
export function checkEntry(values: EntryValues, separators: Separators): Result<CheckedEntry, EntryErrors> {
  const { id, currency, occurredAt, tagIds, rating, photo } = values;
  const amounts = checkAmounts(values, separators);
  const name = tidyText(values.name);
  const memo = values.memo.trim();

  const errors = Object.entries({
    ...(amounts.ok ? {} : amounts.reason),
    tagIds: tagIds.length === 0 ? 'Choose at least one tag' : undefined,
    name: lengthError('A name', name, LIMITS.nameLength),
    memo: lengthError('A memo', memo, LIMITS.memoLength),
  }).filter(([, error]) => error);
  if (!amounts.ok || errors.length > 0) return failure(Object.fromEntries(errors));

  const texts = { name: name || undefined, memo: memo || undefined };
  return success({ fields: { id, ...amounts.value, currency, occurredAt, ...texts, tagIds, rating }, photo });
}
