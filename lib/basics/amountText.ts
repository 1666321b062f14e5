import { decimalsOf, signOf } from './currencies';
import type { Decimal, Separators } from './money';
import { failure, success, type Result } from './result';

// What people write at home, besides the currency's international sign.
const LOCAL_SIGNS: Record<string, string[]> = {
  CNY: ['元'],
  INR: ['rs'],
  JPY: ['円'],
  KRW: ['원'],
  PEN: ['S/'],
  VND: ['đ', 'vnđ'],
};

const FULL_WIDTH = /[\uFF01-\uFF5E\uFFE0-\uFFE6]/g;
const GROUPS_OF_THREE = /^[1-9]\d{0,2}([ '.,])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPS = /^[1-9]\d?(,\d{2})+,\d{3}$/;

function isGrouped(text: string): boolean {
  return GROUPS_OF_THREE.test(text) || INDIAN_GROUPS.test(text);
}

/** Longest first, so that "kr." is taken whole and its dot is not left as a decimal mark. */
function ownSigns(currency: string): string[] {
  const sign = signOf(currency);
  // "$", "A$", "AU$" and "AUD$" all name the Australian dollar.
  const prefixed = [0, 1, 2, 3].map((letters) => currency.slice(0, letters) + sign);
  const signs = [...prefixed, ...(LOCAL_SIGNS[currency] ?? [])];
  const abbreviations = signs.filter((name) => /[a-z]$/.test(name)).map((name) => `${name}.`);
  return [currency, `${currency} ${sign}`, ...signs, ...abbreviations].sort((a, b) => b.length - a.length);
}

function withoutOwnSign(text: string, currency: string): string {
  const signs = ownSigns(currency).map((sign) => sign.toLowerCase());
  const rest = text.slice(signs.find((sign) => text.toLowerCase().startsWith(sign))?.length);
  const trailing = signs.find((sign) => rest.toLowerCase().endsWith(sign)) ?? '';
  return rest.slice(0, rest.length - trailing.length).trim();
}

/** Reads typed or pasted text whole, or names what is wrong with it. */
export function readDecimal(text: string, currency: string, separators: Separators): Result<Decimal> {
  const plain = text
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(/\s/g, ' ')
    .replace(/’/g, "'")
    .trim();
  // "45,-" is how a whole price is written in much of Europe.
  const figure = withoutOwnSign(plain, currency).replace(/(\d)[.,][-–]$/, '$1');

  if (/^[-−–]|[-−–]$/.test(figure)) return failure('An amount cannot be negative');
  const stray = /[^\d '.,]+/.exec(figure);
  if (stray) return failure(`“${stray[0].slice(0, 12)}” is not part of an amount in ${currency}`);
  if (!/\d/.test(figure)) return failure('Enter an amount');

  const marks = figure.replace(/\d/g, '');
  const isLoneDecimalMark = marks === separators.decimal && decimalsOf(currency) > 0;
  if (marks === '' || (isGrouped(figure) && !isLoneDecimalMark)) return success(wholeDigits(figure));

  const [, whole = '', mark, fraction] = /^(.*)([.,])(\d*)$/.exec(figure) ?? [];
  const isWellFormed = mark && (/^\d*$/.test(whole) || (isGrouped(whole) && !whole.includes(mark)));
  return isWellFormed
    ? success(`${wholeDigits(whole)}.${fraction}`)
    : failure(`The separators in “${figure.slice(0, 24)}” are out of place`);
}

function wholeDigits(text: string): string {
  return text.replace(/\D/g, '').replace(/^0+/, '') || '0';
}
