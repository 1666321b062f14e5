import { dayOf, stampAt, type Stamp } from '@/lib/basics/time';
import type { Photo } from '../shape';
import type { EntryValues } from './values';

export function datedNow(values: EntryValues, now: Stamp): EntryValues {
  return { ...values, occurredAt: now, datedBy: 'now' };
}

export function datedByUser(values: EntryValues, occurredAt: Stamp): EntryValues {
  return { ...values, occurredAt, datedBy: 'user' };
}

/** Sets or removes the photo. A library photo dates the entry, as far as the user has not. */
export function withPhoto(values: EntryValues, photo: Photo | undefined, now: Stamp): EntryValues {
  const next = { ...values, photo };
  if (values.datedBy === 'user' || photo?.source === 'custom') return next;

  const takenAt = photo?.source === 'library' ? photo.takenAt : undefined;
  if (!takenAt) return values.datedBy === 'photo' ? datedNow(next, now) : next;
  if (values.datedBy !== 'day') return { ...next, occurredAt: takenAt, datedBy: 'photo' };

  const day = dayOf(values.occurredAt);
  return { ...next, occurredAt: dayOf(takenAt) === day ? takenAt : stampAt(day, takenAt.slice(11, 19)) };
}
