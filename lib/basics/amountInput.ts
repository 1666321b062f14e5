import { readDecimal } from './amountText';
import {
  currencyPrefix,
  showDecimal,
  toMajor,
  toMinor,
  withoutZeroFraction,
  type Decimal,
  type Money,
  type MoneyStyle,
  type Separators,
} from './money';
import { failure, success, type Result } from './result';

/**
 * What an amount field holds. `typed` text is the user's own and is shown untouched; any other is a
 * `Decimal`. The first key after a `prefill` replaces it.
 */
export type AmountInput = { text: string; origin: 'keypad' | 'prefill' | 'typed' };

/** Digits, ".", "erase" or "clear". */
export type AmountKey = string;

export const NO_AMOUNT: AmountInput = { text: '', origin: 'keypad' };

export function prefilledAmount(money: Money): AmountInput {
  return { text: withoutZeroFraction(toMajor(money)), origin: 'prefill' };
}

/** A stored amount in its field, which stays blank for none or zero. */
export function optionalAmount(amount: number | undefined, currency: string): AmountInput {
  return amount ? prefilledAmount({ amount, currency }) : NO_AMOUNT;
}

export function typedAmount(text: string): AmountInput {
  return { text, origin: 'typed' };
}

export function isBlank(input: AmountInput): boolean {
  return input.text.trim() === '';
}

function decimalOf(input: AmountInput, currency: string, separators: Separators): Result<Decimal> {
  if (isBlank(input)) return failure('Enter an amount');
  return input.origin === 'typed' ? readDecimal(input.text, currency, separators) : success(input.text);
}

export function minorOf(input: AmountInput, currency: string, separators: Separators): Result<number> {
  const decimal = decimalOf(input, currency, separators);
  return decimal.ok ? toMinor(decimal.value, currency) : decimal;
}

/** Fixes the value in major units, so that another currency cannot read the same text another way. */
export function leavingCurrency(input: AmountInput, currency: string, separators: Separators): AmountInput {
  const decimal = decimalOf(input, currency, separators);
  if (!decimal.ok) return input;
  return {
    text: withoutZeroFraction(decimal.value),
    origin: input.origin === 'prefill' ? 'prefill' : 'keypad',
  };
}

/** The field after a key of the keypad, or why the key is refused. */
export function pressKey(
  input: AmountInput,
  key: AmountKey,
  currency: string,
  separators: Separators,
): Result<AmountInput> {
  if (key === 'clear') return success(NO_AMOUNT);
  const current = decimalOf(input, currency, separators);
  if (key === 'erase') {
    return success(
      current.ok
        ? { text: current.value.slice(0, -1), origin: 'keypad' }
        : { ...input, text: input.text.slice(0, -1) },
    );
  }
  if (!current.ok && !isBlank(input)) return current;

  const before = current.ok && input.origin !== 'prefill' ? current.value : '';
  if (key === '.' && before.includes('.')) return failure('There is a decimal mark already');
  const text = `0${before}${key}`.replace(/^0+(?=\d)/, '');
  const minor = toMinor(text, currency);
  return minor.ok ? success({ text, origin: 'keypad' }) : minor;
}

/** Without sign or grouping, for a field that the system keyboard edits. */
export function bareText(input: AmountInput, separators: Separators): string {
  return input.origin === 'typed' ? input.text : input.text.replace('.', separators.decimal);
}

export function showAmountInput(input: AmountInput, currency: string, style: MoneyStyle): string {
  if (input.origin === 'typed' || input.text === '') return input.text;
  return currencyPrefix(currency, style) + showDecimal(input.text, style);
}

/** One edit at a caret: the text that it left on either side. */
function editBetween(before: string, after: string): { head: string; tail: string } {
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before[start] === after[start]) start++;
  const end = after.length - (shorter - start);
  const tail = after.slice(end);
  // Anything else replaced the text as a whole.
  if (!before.endsWith(tail) || before.length - after.length > 1) return { head: '', tail: '' };
  return { head: after.slice(0, start), tail };
}

/**
 * The field after a keyboard changed its text to `edited`. The sign and grouping that the app added
 * are left out, or "$4,560" less a digit would be read as 4.60.
 */
export function editAtCaret(
  input: AmountInput,
  edited: string,
  currency: string,
  style: MoneyStyle,
  selection?: { start: number; end: number },
): AmountInput {
  if (input.origin === 'typed') return typedAmount(edited);
  const shown = showAmountInput(input, currency, style);
  const { head, tail } = selection
    ? { head: shown.slice(0, selection.start), tail: shown.slice(selection.end) }
    : editBetween(shown, edited);
  const inserted = edited.slice(head.length, edited.length - tail.length);
  if (inserted && !selection && input.origin === 'prefill') return typedAmount(inserted);
  const figure = (part: string): string =>
    [...part.replace(currencyPrefix(currency, style).trim(), '')]
      .filter((character) => /\d/.test(character) || character === style.decimal)
      .join('');
  return typedAmount(figure(head) + inserted + figure(tail));
}
