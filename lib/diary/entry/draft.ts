import { findRecord } from '../records';
import { withLivingStickers, withLivingTags } from '../references';
import type { Diary, PhotoSource } from '../shape';
import type { EntryValues } from './values';

/** An unfinished entry. With `awaiting` it was open behind the camera, the picker or another app. */
export type Draft = { values: EntryValues; awaiting?: PhotoSource | 'return' };

/** False for a draft that was saved just before the app stopped, and for an edit that was left. */
export function isUnfinished(diary: Diary, { values, awaiting }: Draft): boolean {
  const isSaved = findRecord(diary, values.id) !== undefined;
  return values.isEdit ? isSaved && awaiting !== undefined : !isSaved;
}

/** A photo taken in the app is kept nowhere else. */
export function holdsOnlyCopy({ photo, prefill }: EntryValues): boolean {
  return photo?.source === 'camera' && photo.id !== prefill?.photoId;
}

export function resumedEntry(diary: Diary, { values }: Draft): EntryValues {
  return {
    ...withLivingTags(diary, values),
    photo: withLivingStickers(diary, values.photo),
    datedBy: values.datedBy === 'now' ? 'draft' : values.datedBy,
  };
}
