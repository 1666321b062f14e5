import { typedAmount } from '@/lib/basics/amountInput';
import { clampedDay, monthOf, shiftMonth, type Stamp } from '@/lib/basics/time';
import { withBalance } from '@/lib/diary/balances';
import type { DefaultTagId } from '@/lib/diary/defaultTags';
import { applyEntry } from '@/lib/diary/entry/apply';
import { checkEntry } from '@/lib/diary/entry/check';
import { blankEntry } from '@/lib/diary/entry/values';
import { withSettings } from '@/lib/diary/settings';
import type { Diary } from '@/lib/diary/shape';
import type { Dice } from './dice';

/** In won. A plan if it has `months`, and otherwise a recurring item. */
type Commitment = {
  name: string;
  price: string;
  share?: string;
  day: number;
  months?: string;
  tagIds: DefaultTagId[];
};

const COMMITMENTS: Commitment[] = [
  { name: 'Laptop', price: '1490000', day: 20, months: '6', tagIds: ['shopping', 'treat', 'credit'] },
  { name: 'Rent', price: '500000', day: 25, tagIds: ['home', 'transfer'] },
  { name: 'Music', price: '16000', share: '4000', day: 3, tagIds: ['subscriptions', 'family', 'credit'] },
];

const BALANCES = [
  ['cash', 85_000],
  ['bank', 2_640_000],
  ['easypay', 120_000],
] as const;
const BALANCE_AGE_MS = 2 * 86_400_000;

/** Adds a plan and recurring items that began two months before `now`, and balances, as a user would enter them. */
export function withCommitments(start: Diary, now: Stamp, dice: Dice): Diary {
  const moment = { now: () => new Date(now), makeId: dice.uuid };
  let diary = withSettings(start, { cardStatementDay: 28 });

  for (const { price, share = '', day, months = '', ...labels } of COMMITMENTS) {
    const first = `${clampedDay(shiftMonth(monthOf(now), -2), day)}T09:00:00${now.slice(19)}`;
    const money = { amount: typedAmount(price), share: typedAmount(share), months, repeats: months === '' };
    const entry = checkEntry(
      { ...blankEntry(dice.uuid(), 'KRW', first), ...labels, ...money },
      { decimal: '.', group: ',' },
    );
    const saved = entry.ok ? applyEntry(diary, entry.value, moment) : entry;
    if (!saved.ok) throw new Error(`${labels.name}: ${JSON.stringify(saved.reason)}`);
    diary = saved.value;
  }

  const earlier = { ...moment, now: () => new Date(Date.parse(now) - BALANCE_AGE_MS) };
  for (const [means, amount] of BALANCES)
    diary = withBalance(diary, { means, currency: 'KRW' }, amount, earlier);
  return diary;
}
