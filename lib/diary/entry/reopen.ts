import { optionalAmount } from '@/lib/basics/amountInput';
import type { Day } from '@/lib/basics/time';
import { instalmentOf, planOf, startOf } from '../plans/plan';
import { photoOf } from '../records';
import { isSourceRecord, recurringItemOf } from '../recurring/items';
import type { Diary, DiaryRecord } from '../shape';
import type { EntryValues } from './values';

/** What was bought: a payment stands for its plan's total, share and months. */
export function asBought(diary: Diary, record: DiaryRecord): { whole: DiaryRecord; months: string } {
  const instalment = instalmentOf(diary, record);
  if (!instalment) return { whole: record, months: '' };
  const whole = { ...record, amount: instalment.total, splitShare: instalment.splitShare };
  return { whole, months: String(instalment.months) };
}

/** The form for a saved record. A payment opens its plan, with its own paid back and rating. */
export function entryForEdit(diary: Diary, record: DiaryRecord, today: Day): EntryValues {
  const { id, currency, tagIds, rating, name = '', memo = '' } = record;
  const { whole, months } = asBought(diary, record);
  const plan = planOf(diary, record, today);
  return {
    id,
    isEdit: true,
    photo: photoOf(diary, record),
    amount: optionalAmount(whole.amount, currency),
    currency,
    name,
    tagIds,
    occurredAt: plan ? startOf(plan) : record.occurredAt,
    datedBy: 'user',
    memo,
    rating,
    share: optionalAmount(whole.splitShare, currency),
    paidBack: optionalAmount(record.reimbursed, currency),
    months,
    repeats: recurringItemOf(diary, record)?.active ?? false,
    plan,
    isInstance: record.kind === 'recurringInstance',
    isSourceRecord: isSourceRecord(diary, record),
  };
}
