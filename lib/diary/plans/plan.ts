import { byId } from '@/lib/basics/cached';
import {
  clampedDay,
  dayOfMonth,
  monthOf,
  movedTo,
  shiftMonth,
  type Day,
  type Stamp,
} from '@/lib/basics/time';
import type { Diary, DiaryRecord, Instalment } from '../shape';

/** An Instalment with its payments, first to last, as it stands on `today`. */
export type Plan = { instalment: Instalment; payments: readonly DiaryRecord[]; today: Day };

export type Portion = Pick<DiaryRecord, 'amount' | 'splitShare'>;

const monthCount = (text: string): number => Number(text.slice(0, 4)) * 12 + Number(text.slice(5, 7));

export function instalmentOf(diary: Diary, record: DiaryRecord): Instalment | undefined {
  return record.kind === 'instalment' && record.parentId
    ? byId(diary.instalments, record.parentId)
    : undefined;
}

/** From 1. It comes from the month, so deleting a payment renumbers no other. */
export function paymentNumber(instalment: Instalment, payment: DiaryRecord): number {
  return monthCount(payment.occurredAt) - monthCount(instalment.startMonth) + 1;
}

/** First to last. Only the plan's own months are read. */
export function paymentsOf(diary: Diary, { id, startMonth, months }: Instalment): DiaryRecord[] {
  const end = shiftMonth(startMonth, months);
  return diary.months
    .filter(({ month }) => month >= startMonth && month < end)
    .flatMap((page) => page.records.filter((record) => record.parentId === id))
    .reverse();
}

/** The plan that a record is a payment of. */
export function planOf(diary: Diary, record: DiaryRecord, today: Day): Plan | undefined {
  const instalment = instalmentOf(diary, record);
  return instalment && { instalment, payments: paymentsOf(diary, instalment), today };
}

/** The date of the first payment, even if that one has been deleted. */
export function startOf({ instalment, payments }: Plan): Stamp {
  const { occurredAt } = payments[0]!;
  if (monthOf(occurredAt) === instalment.startMonth) return occurredAt;
  return onDay(occurredAt, clampedDay(instalment.startMonth, instalment.dayOfMonth));
}

export function paymentDate(start: Stamp, number: number): Stamp {
  if (number === 1) return start;
  return onDay(start, clampedDay(shiftMonth(monthOf(start), number - 1), dayOfMonth(start)));
}

function onDay(stamp: Stamp, day: Day): Stamp {
  return movedTo(stamp, day, stamp.slice(11, 19));
}

/** Compared to the minute, since the date picker has no seconds to put back. */
export function isMoved(plan: Plan, start: Stamp): boolean {
  return startOf(plan).slice(0, 16) !== start.slice(0, 16);
}

/** Payments added up. One that is not split is wholly mine. */
export function addUp(portions: readonly Portion[]): { total: number; share: number } {
  return {
    total: portions.reduce((sum, { amount }) => sum + amount, 0),
    share: portions.reduce((sum, { amount, splitShare }) => sum + (splitShare ?? amount), 0),
  };
}
