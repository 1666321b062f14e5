import { showMoney, type MoneyStyle } from '@/lib/basics/money';
import { myAmount } from '@/lib/diary/records';
import type { DiaryRecord } from '@/lib/diary/shape';

/** My amount, and "of ₩60,000" where that is not the whole. */
export function figuresOf(record: DiaryRecord, style: MoneyStyle): { figure: string; note?: string } {
  const amount = myAmount(record);
  return {
    figure: showMoney({ amount, currency: record.currency }, style),
    note: amount === record.amount ? undefined : `of ${showMoney(record, style)}`,
  };
}
