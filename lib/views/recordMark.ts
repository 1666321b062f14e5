import { instalmentOf, paymentNumber } from '@/lib/diary/plans/plan';
import type { Diary, DiaryRecord } from '@/lib/diary/shape';

/** "2/3" for a payment and "Monthly" for a recurring instance. */
export function recordMark(diary: Diary, record: DiaryRecord): string | undefined {
  if (record.kind === 'recurringInstance') return 'Monthly';
  const instalment = instalmentOf(diary, record);
  return instalment && `${paymentNumber(instalment, record)}/${instalment.months}`;
}
