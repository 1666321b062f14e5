import { leavingCurrency, NO_AMOUNT, optionalAmount, type AmountInput } from '@/lib/basics/amountInput';
import type { Separators } from '@/lib/basics/money';
import { failure, success, type Result } from '@/lib/basics/result';
import { readWholeNumber } from '@/lib/basics/wholeNumber';
import { checkLabels } from '../entry/check';
import { checkAmounts } from '../entry/checkMoney';
import type { Recurring } from '../shape';
import type { RecurringTerms } from './items';

/** The form that edits a recurring item. */
export type ItemValues = Pick<Recurring, 'id' | 'name' | 'currency' | 'tagIds'> & {
  amount: AmountInput;
  share: AmountInput;
  day: string;
};

export type ItemErrors = Partial<Record<keyof ItemValues, string>>;

export function itemValues({ id, name, currency, tagIds, ...item }: Recurring): ItemValues {
  const amount = optionalAmount(item.amount, currency);
  const share = optionalAmount(item.splitShare, currency);
  return { id, name, currency, tagIds, amount, share, day: String(item.dayOfMonth) };
}

export function withItemCurrency(values: ItemValues, currency: string, separators: Separators): ItemValues {
  const carried = (input: AmountInput): AmountInput => leavingCurrency(input, values.currency, separators);
  return { ...values, currency, amount: carried(values.amount), share: carried(values.share) };
}

/** By the rules of an entry, since each instance is a record. */
export function checkItem(values: ItemValues, separators: Separators): Result<RecurringTerms, ItemErrors> {
  const { id, currency, tagIds } = values;
  const amounts = checkAmounts({ ...values, paidBack: NO_AMOUNT }, separators);
  const labels = checkLabels({ ...values, memo: '' });
  const day = readWholeNumber('Day of month', values.day, 1, 31);
  if (!amounts.ok || !labels.ok || !day.ok) {
    return failure({
      ...(!amounts.ok && amounts.reason),
      ...(!labels.ok && labels.reason),
      ...(!day.ok && { day: day.reason }),
    });
  }
  const { amount, splitShare } = amounts.value;
  const { name = '' } = labels.value;
  return success({ id, name, amount, currency, dayOfMonth: day.value, tagIds, splitShare });
}
