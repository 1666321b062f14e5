import { isBlank, minorOf, type AmountInput } from '@/lib/basics/amountInput';
import { showMoney, type MoneyStyle } from '@/lib/basics/money';
import { counted } from '@/lib/basics/text';
import { checkMoney, type CheckedMoney } from '@/lib/diary/entry/checkMoney';
import type { EntryValues } from '@/lib/diary/entry/values';
import { myAmount } from '@/lib/diary/records';

type Show = (amount: number) => string;

const mineOf = ({ payments }: CheckedMoney): number =>
  payments.reduce((sum, payment) => sum + myAmount(payment), 0);

/** "₩33,334 + 2 × ₩33,333". */
function paymentRuns({ payments }: CheckedMoney, show: Show): string {
  const runs: { amount: number; count: number }[] = [];
  for (const { amount } of payments) {
    const last = runs.at(-1);
    if (last?.amount === amount) last.count++;
    else runs.push({ amount, count: 1 });
  }
  return runs.map(({ amount, count }) => (count > 1 ? `${count} × ` : '') + show(amount)).join(' + ');
}

/** "Plan total · payment 2/3 is ₩33,333". */
function planNote({ months, payments }: CheckedMoney, openId: string, show: Show): string | undefined {
  if (!months) return undefined;
  const open = payments.find(({ id }) => id === openId);
  return `Plan total · ${open ? `payment ${open.number}/${months} is ${show(open.amount)}` : 'this payment goes'}`;
}

/** What an entry comes to, in words, once its amounts are in order. */
export function moneyNotes(
  values: EntryValues,
  style: MoneyStyle,
): { countsAs: string; isShared: boolean; plan?: string; payments?: string } | undefined {
  const checked = checkMoney(values, style);
  if (!checked.ok) return undefined;
  const money = checked.value;
  const show: Show = (amount) => showMoney({ amount, currency: values.currency }, style);
  const mine = mineOf(money);
  return {
    countsAs: `Counts as ${show(mine)}`,
    isShared: mine !== money.amounts.amount || !isBlank(values.share),
    plan: planNote(money, values.id, show),
    payments: money.months ? paymentRuns(money, show) : undefined,
  };
}

/** "Read as $4,500", so that typed text is never taken for another amount unseen. */
export function readAs(input: AmountInput, currency: string, style: MoneyStyle): string | undefined {
  const amount = minorOf(input, currency, style);
  if (!amount.ok || input.origin !== 'typed') return undefined;
  return `Read as ${showMoney({ amount: amount.value, currency }, style)}`;
}

/** The lines under Record Entry's amount. */
export function amountNote(values: EntryValues, style: MoneyStyle): string {
  const { prefill } = values;
  const notes = moneyNotes(values, style);
  const reuse =
    prefill && `Same again · ${counted(prefill.count, 'time')} · last ${showMoney(prefill.last, style)}`;
  const reading = [
    readAs(values.amount, values.currency, style),
    notes?.isShared && notes.countsAs,
    values.repeats &&
      (values.isInstance && !values.isSourceRecord ? 'Changes apply to this month only' : 'Repeats monthly'),
  ]
    .filter(Boolean)
    .join(' · ');
  return [reading, notes?.plan, reuse].filter(Boolean).join('\n');
}
