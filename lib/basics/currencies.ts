import { data as iso4217 } from 'currency-codes';
import signFor from 'currency-symbol-map';
import { compareText, foldText } from './text';

type Currency = { code: string; name: string; decimals: number; countries: readonly string[] };

/** The default where the device names no currency. */
const FALLBACK_CURRENCY = 'KRW';

// ISO 4217 amendments that are newer than the currency-codes package.
const ADDED: Currency[] = [
  { code: 'XAD', name: 'Arab Accounting Dinar', decimals: 2, countries: [] },
  { code: 'XCG', name: 'Caribbean Guilder', decimals: 2, countries: ['Curaçao', 'Sint Maarten'] },
];
const WITHDRAWN = /^(ANG|BGN|CUC)$/;
// Metals, bond units and test codes have no minor unit, and nobody pays in them.
const NOT_MONEY = /^X(AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX)$/;

const known = new Map<string, Currency>(
  iso4217
    .map(({ code, currency, digits, countries }): Currency => ({
      code,
      name: currency,
      decimals: digits,
      countries,
    }))
    .concat(ADDED)
    .map((currency) => [currency.code, currency]),
);

/** Withdrawn codes stay known, so that records made in them still open. */
export function isKnownCurrency(code: string): boolean {
  return known.has(code);
}

function isCurrent(code: string): boolean {
  return known.has(code) && !WITHDRAWN.test(code) && !NOT_MONEY.test(code);
}

export function firstCurrency(deviceCurrency: string | null): string {
  return deviceCurrency && isCurrent(deviceCurrency) ? deviceCurrency : FALLBACK_CURRENCY;
}

export function decimalsOf(code: string): number {
  const currency = known.get(code);
  if (!currency) throw new Error(`Unknown currency ${code}`);
  return currency.decimals;
}

export function signOf(code: string): string {
  return signFor(code) ?? code;
}

/** Current currencies by code, name or country; matches on the code come first. */
export function searchCurrencies(query: string): Currency[] {
  // ISO writes "Viet Nam".
  const squeezed = (text: string): string => foldText(text).replaceAll(' ', '');
  const wanted = squeezed(query);
  const rank = ({ code }: Currency): number => (code.toLowerCase().startsWith(wanted) ? 0 : 1);
  return [...known.values()]
    .filter(({ code }) => isCurrent(code))
    .filter(({ code, name, countries }) => squeezed([code, name, ...countries].join()).includes(wanted))
    .sort((a, b) => rank(a) - rank(b) || compareText(a.code, b.code));
}
