import { decimalsOf, signOf } from './currencies';
import { failure, success, type Result } from './result';
import { counted, groupDigits } from './text';

/** An integer of minor units, with its currency. */
export type Money = { amount: number; currency: string };
/** Major units as plain digits with at most one dot: "4500", "45.5", "45.". */
export type Decimal = string;
export type Separators = { decimal: string; group: string };
export type MoneyStyle = Separators & { defaultCurrency: string };

export const MAX_AMOUNT = 10 ** 12;

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFEFC]/;

/** Joins digits as text, so that no float comes between what was typed and what is stored. */
export function toMinor(decimal: Decimal, currency: string): Result<number> {
  const places = decimalsOf(currency);
  const [whole = '', fraction = ''] = decimal.split('.');
  if (fraction.length > places) {
    return failure(`${currency} has ${places === 0 ? 'no decimals' : `only ${counted(places, 'decimal')}`}`);
  }
  const minor = Number(whole + fraction.padEnd(places, '0'));
  return minor > MAX_AMOUNT ? failure('That amount is too large') : success(minor);
}

/** Major units with all of the currency's decimal places: 1200 USD is "12.00". */
export function toMajor({ amount, currency }: Money): Decimal {
  const places = decimalsOf(currency);
  const digits = String(Math.abs(amount)).padStart(places + 1, '0');
  return places === 0 ? digits : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

export function withoutZeroFraction(decimal: Decimal): Decimal {
  return decimal.replace(/\.0*$/, '');
}

export function showDecimal(decimal: Decimal, separators: Separators): string {
  const [whole = '', fraction] = decimal.split('.');
  const grouped = groupDigits(whole, separators.group);
  return fraction === undefined ? grouped : grouped + separators.decimal + fraction;
}

/** The default currency's sign. Any other shows its code, since many share a sign. */
export function currencyPrefix(currency: string, style: MoneyStyle): string {
  const sign = signOf(currency);
  // A right-to-left sign would reorder the figures around it.
  const prefix = currency === style.defaultCurrency && !RIGHT_TO_LEFT.test(sign) ? sign : currency;
  return /[A-Za-zÀ-ɏЀ-ӿ.]$/.test(prefix) ? `${prefix}\u00A0` : prefix;
}

/** The figure alone: "4,500". */
export function showFigure(money: Money, separators: Separators): string {
  return showDecimal(withoutZeroFraction(toMajor(money)), separators);
}

/** "₩4,500", "$4.50", "NOK 45.50". */
export function showMoney(money: Money, style: MoneyStyle): string {
  return (money.amount < 0 ? '−' : '') + currencyPrefix(money.currency, style) + showFigure(money, style);
}

/** Equal whole parts, with the remainder on the first. */
export function divideEvenly(amount: number, parts: number): number[] {
  const each = Math.floor(amount / parts);
  return Array.from({ length: parts }, (_, index) => (index === 0 ? amount - each * (parts - 1) : each));
}
