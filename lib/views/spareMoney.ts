import { compareText } from '@/lib/basics/text';
import {
  clampedDay,
  dayOf,
  dayOfMonth,
  monthOf,
  shiftDay,
  shiftMonth,
  type Day,
  type Stamp,
} from '@/lib/basics/time';
import { isScheduled, myAmount, pageOf } from '@/lib/diary/records';
import type { Balance, Diary, DiaryRecord } from '@/lib/diary/shape';
import { paidBy, spentSince } from './meansSpending';

/** A record, or a recurring item that has not made this month's yet, with what it takes from the balances. */
export type Charge = Pick<DiaryRecord, 'id' | 'name' | 'tagIds' | 'amount'> & { day: Day };
export type SpareLine = { total: number; charges: Charge[] };
/** `spentSince` is outside the sum. */
export type DatedBalance = Balance & { spentSince: number };

export type SpareMoney = {
  currency: string;
  balances: DatedBalance[];
  held: number;
  card: SpareLine & { from: Day };
  recurring: SpareLine;
  instalments: SpareLine;
  result: number;
};

const totalOf = (items: readonly { amount: number }[]): number =>
  items.reduce((sum, { amount }) => sum + amount, 0);

function chargeOf(record: DiaryRecord, amount: number): Charge {
  return { id: record.id, name: record.name, tagIds: record.tagIds, amount, day: dayOf(record.occurredAt) };
}

function lineOf(charges: Charge[]): SpareLine {
  return { total: totalOf(charges), charges: charges.sort((a, b) => compareText(a.day, b.day)) };
}

/** From the day after the last statement day before today, up to now. */
function cardLine(diary: Diary, currency: string, now: Stamp): SpareMoney['card'] {
  const { cardStatementDay } = diary.settings;
  const month = shiftMonth(monthOf(now), dayOfMonth(now) > cardStatementDay ? 0 : -1);
  const from = shiftDay(clampedDay(month, cardStatementDay), 1);
  const paid = paidBy(diary, { tagIds: ['credit'], currency, from, now });
  return { from, ...lineOf(paid.map(({ record, part }) => chargeOf(record, part))) };
}

function stillToCome(diary: Diary, currency: string, now: Stamp, kind: DiaryRecord['kind']): Charge[] {
  return (pageOf(diary, monthOf(now))?.records ?? [])
    .filter((record) => record.kind === kind && record.currency === currency && isScheduled(record, now))
    .map((record) => chargeOf(record, myAmount(record)));
}

function notYetGenerated(diary: Diary, currency: string, now: Stamp): Charge[] {
  return diary.recurring
    .filter((item) => item.active && item.currency === currency && item.lastGenerated < monthOf(now))
    .map(({ id, name, tagIds, ...item }) => ({
      id,
      name,
      tagIds,
      amount: item.splitShare ?? item.amount,
      day: clampedDay(monthOf(now), item.dayOfMonth),
    }));
}

/** The balances in one currency, less what is owed on the card and what is still to come this month. */
export function spareMoneyOf(diary: Diary, currency: string, now: Stamp): SpareMoney {
  const balances = diary.balances
    .filter((balance) => balance.currency === currency)
    .map((balance) => ({ ...balance, spentSince: spentSince(diary, balance, now) }));
  const held = totalOf(balances);
  const card = cardLine(diary, currency, now);
  const recurring = lineOf([
    ...notYetGenerated(diary, currency, now),
    ...stillToCome(diary, currency, now, 'recurringInstance'),
  ]);
  const instalments = lineOf(stillToCome(diary, currency, now, 'instalment'));
  const result = held - card.total - recurring.total - instalments.total;
  return { currency, balances, held, card, recurring, instalments, result };
}

/** The currencies that have a balance: the default one first, then by code. */
export function balanceCurrencies({ balances, settings }: Diary): string[] {
  const rank = (currency: string): string => (currency === settings.defaultCurrency ? '' : currency);
  return [...new Set(balances.map(({ currency }) => currency))].sort((a, b) => compareText(rank(a), rank(b)));
}
