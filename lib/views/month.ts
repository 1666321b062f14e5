import { cached } from '@/lib/basics/cached';
import { grouped } from '@/lib/basics/grouped';
import { compareText } from '@/lib/basics/text';
import type { Month, Stamp } from '@/lib/basics/time';
import { isScheduled, pageOf } from '@/lib/diary/records';
import type { Diary, DiaryRecord } from '@/lib/diary/shape';
import { sumOf } from './totals';

/** One month in one currency, which is what the Calendar and the Dashboard show. */
export type MonthSpending = {
  month: Month;
  currency: string;
  /** Those used in the month: the default, then the most used. */
  currencies: string[];
  /** The same list until the month changes, so that a reading of it can be cached. */
  records: readonly DiaryRecord[];
  total: number;
  /** The part of the total that is dated after now. */
  scheduled: number;
};

const byCurrency = cached((records: readonly DiaryRecord[]) => grouped(records, (record) => record.currency));

/** A month in the `wanted` currency if it has any, and otherwise in the first of its own. */
export function spendingIn(diary: Diary, month: Month, now: Stamp, wanted?: string): MonthSpending {
  const { defaultCurrency } = diary.settings;
  const used = byCurrency(pageOf(diary, month)?.records ?? []);
  const weight = (code: string): number => (code === defaultCurrency ? Infinity : used.get(code)!.length);
  const currencies = [...used.keys()].sort((a, b) => weight(b) - weight(a) || compareText(a, b));
  const currency = wanted && used.has(wanted) ? wanted : (currencies[0] ?? defaultCurrency);
  const records = used.get(currency) ?? [];
  const scheduled = sumOf(records.filter((record) => isScheduled(record, now)));
  return { month, currency, currencies, records, total: sumOf(records), scheduled };
}
