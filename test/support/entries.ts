import { randomUUID } from 'node:crypto';
import { typedAmount } from '@/lib/basics/amountInput';
import { stampAt } from '@/lib/basics/time';
import { applyEntry } from '@/lib/diary/entry/apply';
import { checkEntry } from '@/lib/diary/entry/check';
import { entryForEdit } from '@/lib/diary/entry/reopen';
import { blankEntry } from '@/lib/diary/entry/values';
import { allRecords } from '@/lib/diary/records';
import { EN_US, valueOf } from './diaries';

/** A clock that stands at ten in the morning of `day`, in the device's zone. */
export const on = (day) => ({ now: () => new Date(stampAt(day, '10:00')), makeId: randomUUID });

/** A form with fields filled in. Numbers are typed, and `at` is a day, at noon. */
function filled(values, { at, months, ...fields }) {
  const amounts = ['amount', 'share', 'paidBack'].filter((name) => name in fields);
  return {
    ...values,
    ...fields,
    ...Object.fromEntries(amounts.map((name) => [name, typedAmount(String(fields[name]))])),
    ...(months !== undefined && { months: String(months) }),
    ...(at && { occurredAt: stampAt(at, '12:00') }),
  };
}

export function newForm(fields) {
  return filled(blankEntry(randomUUID(), 'KRW', stampAt('2027-01-07', '12:00')), {
    tagIds: ['home'],
    ...fields,
  });
}

/** The diary with the form saved on `day`, or the form's errors. */
export function trySaving(diary, values, day) {
  const entry = checkEntry(values, EN_US);
  return entry.ok ? applyEntry(diary, entry.value, on(day)) : entry;
}

export const entered = (diary, fields, day = fields.at) => valueOf(trySaving(diary, newForm(fields), day));

export const oldestFirst = (diary) => allRecords(diary).reverse();

/** Opens the nth oldest record on `day`, changes fields and saves. */
export function tryEditing(diary, index, fields, day) {
  return trySaving(diary, filled(entryForEdit(diary, oldestFirst(diary)[index], day), fields), day);
}

export const edited = (...edit) => valueOf(tryEditing(...edit));

export const each = (diary, field) => oldestFirst(diary).map((record) => record[field]);
export const daysIn = (diary) => each(diary, 'occurredAt').map((stamp) => stamp.slice(0, 10));
