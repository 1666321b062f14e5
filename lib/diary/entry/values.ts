import { isBlank, leavingCurrency, NO_AMOUNT, type AmountInput } from '@/lib/basics/amountInput';
import type { Money, Separators } from '@/lib/basics/money';
import { dayOf, stampAt, type Day, type Stamp } from '@/lib/basics/time';
import type { Plan } from '../plans/plan';
import type { Photo, Rating } from '../shape';

/** The fields that "Same again" fills in, and that taking it back restores. */
export type PrefilledFields = {
  amount: AmountInput;
  currency: string;
  name: string;
  tagIds: readonly string[];
  share: AmountInput;
  /** Instalment months as typed; blank for one payment. */
  months: string;
};

export type Prefill = {
  key: string;
  count: number;
  last: Money;
  /** The share of the copied record, offered and not applied. */
  offeredShare?: Money;
  /** The Photo that the prefill brought, to tell it from one that the user chose. */
  photoId: string;
  replaced: PrefilledFields;
};

/** Record Entry's form, for a new record and an edit alike. It is plain JSON, so it can be a draft. */
export type EntryValues = PrefilledFields & {
  /** The record's id, known from the start so that saving twice cannot make two. */
  id: string;
  isEdit: boolean;
  photo?: Photo;
  occurredAt: Stamp;
  datedBy: 'now' | 'draft' | 'photo' | 'day' | 'user';
  memo: string;
  rating: Rating;
  paidBack: AmountInput;
  repeats: boolean;
  prefill?: Prefill;
  /** In the edit of a payment, its plan as it was opened. */
  plan?: Plan;
  /** In an edit, whether a recurring item made the record. */
  isInstance?: boolean;
  /** Whether saving this edit also updates that item. */
  isSourceRecord?: boolean;
};

export type EntryErrors = Partial<Record<keyof EntryValues, string>>;

/** A new entry, dated now or on the day whose [+] was tapped. */
export function blankEntry(id: string, currency: string, now: Stamp, day?: Day): EntryValues {
  return {
    id,
    isEdit: false,
    amount: NO_AMOUNT,
    currency,
    name: '',
    tagIds: [],
    occurredAt: day && day !== dayOf(now) ? stampAt(day, '12:00') : now,
    datedBy: day ? 'day' : 'now',
    memo: '',
    rating: 'none',
    share: NO_AMOUNT,
    paidBack: NO_AMOUNT,
    months: '',
    repeats: false,
  };
}

export function isEmptyEntry({ photo, amount, tagIds, name, memo }: EntryValues): boolean {
  return !photo && isBlank(amount) && tagIds.length === 0 && `${name}${memo}`.trim() === '';
}

export function withCurrency(values: EntryValues, currency: string, separators: Separators): EntryValues {
  const carried = (input: AmountInput): AmountInput => leavingCurrency(input, values.currency, separators);
  return {
    ...values,
    currency,
    amount: carried(values.amount),
    share: carried(values.share),
    paidBack: carried(values.paidBack),
  };
}

export function withTagToggled<Tagged extends Pick<EntryValues, 'tagIds'>>(
  values: Tagged,
  id: string,
): Tagged {
  const others = values.tagIds.filter((chosen) => chosen !== id);
  return { ...values, tagIds: others.length < values.tagIds.length ? others : [...others, id] };
}

/** An entry takes its time from the first thing put into it, not from when the screen opened. */
export function followsClock(values: EntryValues): boolean {
  return values.datedBy === 'now' && isEmptyEntry(values);
}
