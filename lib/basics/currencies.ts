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

// What people call them, where ISO's name and countries do not lead there.
const ALSO_CALLED: Record<string, string> = { GBP: 'British UK', KRW: 'South Korean', USD: 'American USA' };
/** At worst only so many letters of a word must fit, so "Japanese" finds Japan and "Vietnam" finds Viet Nam. */
const STEM = 4;

const wordsOf = (text: string): string[] =>
  foldText(text)
    .split(/[ (),-]+/)
    .filter(Boolean);

/** Current currencies that every typed word fits, by code, name or country. The closest come first. */
export function searchCurrencies(query: string): Currency[] {
  const typed = wordsOf(query);
  const fits = (text: string, length?: number): boolean =>
    typed.every((word) => wordsOf(text).some((own) => own.startsWith(word.slice(0, length))));

  function rankOf({ code, name, countries }: Currency): number {
    const usual = `${ALSO_CALLED[code] ?? ''} ${name}`;
    const all = [code, usual, ...countries].join(' ');
    const isNamed = foldText(name) === foldText(query) || (code in ALSO_CALLED && fits(usual));
    return [fits(code), isNamed, fits(usual), fits(all), fits(all, STEM)].indexOf(true);
  }

  return [...known.values()]
    .map((currency) => ({ currency, rank: isCurrent(currency.code) ? rankOf(currency) : -1 }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || compareText(a.currency.code, b.currency.code))
    .map(({ currency }) => currency);
}
