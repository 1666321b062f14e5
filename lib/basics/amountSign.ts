import { bareText, minorOf, prefilledAmount, typedAmount } from './amountInput';
import type { Money, Separators } from './money';
import { success, type Result } from './result';

/** A minus ahead of the figure, on either side of the currency's sign. */
const MINUS = /^(\D*?)[-−–]/;

export function hasMinus(text: string): boolean {
  return MINUS.test(text);
}

export function withMinus(text: string, isNegative: boolean): string {
  return (isNegative ? '-' : '') + text.replace(MINUS, '$1');
}

/** An amount that may be negative, as text for a field. */
export function signedText(money: Money, separators: Separators): string {
  return withMinus(bareText(prefilledAmount(money), separators), money.amount < 0);
}

export function signedMinorOf(text: string, currency: string, separators: Separators): Result<number> {
  const size = minorOf(typedAmount(withMinus(text, false)), currency, separators);
  return size.ok && size.value > 0 && hasMinus(text) ? success(-size.value) : size;
}
