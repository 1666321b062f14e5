import * as v from 'valibot';
import { isKnownCurrency } from '@/lib/basics/currencies';
import { MAX_AMOUNT } from '@/lib/basics/money';
import { counted, lengthOf } from '@/lib/basics/text';
import { dayOfMonth, daysIn, monthOf } from '@/lib/basics/time';

// Each message follows the name of its field: "months.0.records.3.currency is not a known currency".

type Text = v.GenericSchema<string>;

// Wider than the date picker's years, since a file's date or a long plan can lie outside them.
const MONTH = '[12]\\d{3}-(0[1-9]|1[0-2])';
const HOURS_AND_MINUTES = '([01]\\d|2[0-3]):[0-5]\\d';

function dateAndTime(ending: string): Text {
  const pattern = new RegExp(`^${MONTH}-(?!00)\\d\\dT${HOURS_AND_MINUTES}:[0-5]\\d${ending}$`);
  const isReal = (text: string): boolean =>
    pattern.test(text) && (dayOfMonth(text) <= 28 || dayOfMonth(text) <= daysIn(monthOf(text)));
  return v.pipe(v.string(), v.check(isReal, 'is not a date and time'));
}

export function whole(least: number, most: number = Number.MAX_SAFE_INTEGER): v.GenericSchema<number> {
  const fits = (value: number): boolean => Number.isInteger(value) && value >= least && value <= most;
  return v.pipe(v.number(), v.check(fits, `is not a whole number from ${least} to ${most}`));
}

export function textUpTo(limit: number): Text {
  const fits = (text: string): boolean => text.length <= 2 * limit && lengthOf(text) <= limit;
  return v.pipe(v.string(), v.check(fits, `is longer than ${counted(limit, 'character')}`));
}

export function imagePathIn(folder: string): Text {
  const pattern = new RegExp(`^${folder}/[\\w-]{1,100}\\.(jpg|png)$`);
  return v.pipe(v.string(), v.regex(pattern, `is not the path of an image inside ${folder}/`));
}

export const id = v.pipe(v.string(), v.regex(/^[\w.:-]{1,100}$/, 'is not an id'));
export const month = v.pipe(v.string(), v.regex(new RegExp(`^${MONTH}$`), 'is not a month'));
export const stamp = dateAndTime(`[+-]${HOURS_AND_MINUTES}`);
export const utcTime = dateAndTime('\\.\\d{3}Z');
export const amount = whole(1, MAX_AMOUNT);
export const currency = v.pipe(v.string(), v.check(isKnownCurrency, 'is not a known currency'));
export const sha256 = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/, 'is not a SHA-256 hash'));

function message({ expected, received }: v.BaseIssue<unknown>): string {
  if (received === 'undefined') return 'is missing';
  return expected === 'never' ? 'is not a known field' : 'has a value that it cannot have';
}

/** The first thing wrong with `value`, if any. `place` is where the value lies in its document. */
export function flawIn(schema: v.GenericSchema, value: unknown, place?: string): string | undefined {
  const issue = v.safeParse(schema, value, { abortEarly: true, message }).issues?.[0];
  return issue && `${[place, v.getDotPath(issue)].filter(Boolean).join('.') || 'it'} ${issue.message}`;
}
