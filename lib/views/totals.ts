import type { Money } from '@/lib/basics/money';
import { compareText } from '@/lib/basics/text';
import { myAmount } from '@/lib/diary/records';
import type { DiaryRecord } from '@/lib/diary/shape';

/** My amounts added up per currency, never converted: the default currency first, then by code. */
export function totalsOf(records: readonly DiaryRecord[], defaultCurrency: string): Money[] {
  const sums = new Map<string, number>();
  for (const record of records)
    sums.set(record.currency, (sums.get(record.currency) ?? 0) + myAmount(record));
  const rank = ({ currency }: Money): string => (currency === defaultCurrency ? '' : currency);
  return Array.from(sums, ([currency, amount]) => ({ amount, currency })).sort((a, b) =>
    compareText(rank(a), rank(b)),
  );
}

/** My amounts added up, for records that are all in one currency. */
export function sumOf(records: readonly DiaryRecord[]): number {
  return records.reduce((sum, record) => sum + myAmount(record), 0);
}
