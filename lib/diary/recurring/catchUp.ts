import {
  clampedDay,
  dayOf,
  monthOf,
  shiftMonth,
  stampAt,
  stampOf,
  type Day,
  type Month,
} from '@/lib/basics/time';
import type { Moment } from '../change';
import { replaceRecords } from '../records';
import type { Diary, DiaryRecord, Purchase, Recurring } from '../shape';

type Rhythm = Pick<Recurring, 'dayOfMonth' | 'lastGenerated'>;

/** The day of the first instance that has not been made. */
export function nextDay({ lastGenerated, dayOfMonth }: Rhythm): Day {
  return clampedDay(shiftMonth(lastGenerated, 1), dayOfMonth);
}

/** The days that have come and have no instance yet, oldest first. */
export function dueDays(rhythm: Rhythm, today: Day): Day[] {
  const days: Day[] = [];
  for (let day = nextDay(rhythm); day <= today; day = nextDay({ ...rhythm, lastGenerated: monthOf(day) }))
    days.push(day);
  return days;
}

/** Sets `lastGenerated` to `month` and clears `sourceRecordId`, unless `month` is already generated. */
export function advanceLastGenerated(item: Recurring, month: Month): Recurring {
  if (month <= item.lastGenerated) return item;
  return { ...item, lastGenerated: month, sourceRecordId: undefined };
}

function instanceOn(day: Day, item: Recurring, moment: Moment): DiaryRecord {
  const createdAt = moment.now().toISOString();
  return {
    id: moment.makeId(),
    amount: item.amount,
    currency: item.currency,
    name: item.name || undefined,
    // The start of its day, or one made in the morning would count as scheduled.
    occurredAt: stampAt(day, '00:00'),
    kind: 'recurringInstance',
    parentId: item.id,
    splitShare: item.splitShare,
    reimbursed: 0,
    rating: 'none',
    tagIds: item.tagIds,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Makes every instance whose day has come. With none due it returns the same diary, which is not written. */
export function catchUp(diary: Diary, moment: Moment): Diary {
  const today = dayOf(stampOf(moment.now()));
  const made: Purchase[] = [];
  const recurring = diary.recurring.map((item) => {
    const days = item.active ? dueDays(item, today) : [];
    for (const day of days) made.push({ record: instanceOn(day, item, moment) });
    const lastDueDay = days.at(-1);
    return lastDueDay ? advanceLastGenerated(item, monthOf(lastDueDay)) : item;
  });
  return made.length === 0 ? diary : { ...replaceRecords(diary, [], made), recurring };
}
