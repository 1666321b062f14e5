import { isBlank, minorOf, type AmountInput } from '@/lib/basics/amountInput';
import { showMoney, type MoneyStyle } from '@/lib/basics/money';
import { counted } from '@/lib/basics/text';
import { checkAmounts } from '@/lib/diary/entry/check';
import type { EntryValues } from '@/lib/diary/entry/values';
import { myAmount } from '@/lib/diary/records';

/** "Counts as ₩15,000", once the amounts are in order and a share or a repayment is among them. */
export function countsAs(values: EntryValues, style: MoneyStyle): string | undefined {
  const amounts = checkAmounts(values, style);
  if (!amounts.ok || (isBlank(values.share) && isBlank(values.paidBack))) return undefined;
  return `Counts as ${showMoney({ amount: myAmount(amounts.value), currency: values.currency }, style)}`;
}

/** "Read as $4,500", so that typed text is never taken for another amount unseen. */
export function readAs(input: AmountInput, currency: string, style: MoneyStyle): string | undefined {
  const amount = minorOf(input, currency, style);
  if (!amount.ok || input.origin !== 'typed') return undefined;
  return `Read as ${showMoney({ amount: amount.value, currency }, style)}`;
}

/** The line under Record Entry's amount. */
export function amountNote(values: EntryValues, style: MoneyStyle): string {
  const { prefill } = values;
  const reuse =
    prefill && `Same again · ${counted(prefill.count, 'time')} · last ${showMoney(prefill.last, style)}`;
  const reading = [readAs(values.amount, values.currency, style), countsAs(values, style)]
    .filter(Boolean)
    .join(' · ');
  return [reading, reuse].filter(Boolean).join('\n');
}
