import { counted } from '@/lib/basics/text';
import { dayOfMonth, monthOf, type Day } from '@/lib/basics/time';
import type { EntryErrors, EntryValues } from '@/lib/diary/entry/values';
import { dueDays } from '@/lib/diary/recurring/catchUp';

export const MORE_LABELS = { share: 'My share', paidBack: 'Paid back', months: 'Instalment months' } as const;

/** The errors of More's fields, each naming its field, for when the sheet is closed. */
export function moreErrors(errors: EntryErrors): string[] {
  return (['share', 'paidBack', 'months'] as const).flatMap((field) => {
    const error = errors[field];
    if (!error) return [];
    return error.startsWith(MORE_LABELS[field]) ? error : `${MORE_LABELS[field]}: ${error}`;
  });
}

/** All that is wrong with the money. It goes under the amount, which is in view on any screen. */
export function moneyError(errors: EntryErrors): string | undefined {
  return [errors.currency, errors.amount, ...moreErrors(errors)].filter(Boolean).join('\n') || undefined;
}

/** What "Repeat monthly" does for this entry, with the records that saving would add at once. */
export function repeatNote({ occurredAt, isInstance, isSourceRecord }: EntryValues, today: Day): string {
  if (isInstance && !isSourceRecord) return 'Later months follow its recurring item, in Settings';
  const day = dayOfMonth(occurredAt);
  const { length } = dueDays({ dayOfMonth: day, lastGenerated: monthOf(occurredAt) }, today);
  return `On day ${day} of each month${length > 0 ? `, with ${counted(length, 'more record')} up to today` : ''}`;
}
