import { NO_AMOUNT, prefilledAmount } from '@/lib/basics/amountInput';
import type { Stamp } from '@/lib/basics/time';
import type { DiaryRecord, Tag, Template } from '../shape';
import { tagsOf } from '../tags';
import type { EntryValues } from './values';

/** Takes "Same again" back. A photo that the user chose stays. */
export function withoutPrefill({ prefill, ...values }: EntryValues): EntryValues {
  if (!prefill) return values;
  const photo = values.photo?.id === prefill.photoId ? undefined : values.photo;
  return { ...values, ...prefill.replaced, photo };
}

/** Copies photo, amount, currency, name and tags. `photoId` names the new Photo on the same file. */
export function withPrefill(
  current: EntryValues,
  template: Template,
  photoId: string,
  now: Stamp,
): EntryValues {
  const values = withoutPrefill(current);
  const { amount, currency, name, tagIds, share, months } = values;
  const { key, count, last, original } = template;
  return {
    ...values,
    photo: values.photo ?? (template.photo && { ...template.photo, id: photoId, placements: undefined }),
    amount: prefilledAmount(original),
    currency: original.currency,
    name: original.name ?? '',
    tagIds: original.tagIds,
    share: NO_AMOUNT,
    occurredAt: values.datedBy === 'now' && !values.photo ? now : values.occurredAt,
    prefill: {
      key,
      count,
      last: { amount: last.amount, currency: last.currency },
      offeredShare: original.splitShare
        ? { amount: original.splitShare, currency: original.currency }
        : undefined,
      photoId,
      replaced: { amount, currency, name, tagIds, share, months },
    },
  };
}

/** Takes an earlier record's name, and its tags in the groups where none is chosen yet. */
export function withSuggestion(values: EntryValues, earlier: DiaryRecord, tags: readonly Tag[]): EntryValues {
  const chosenGroups = tagsOf(tags, values.tagIds).map((tag) => tag.group);
  const added = tagsOf(tags, earlier.tagIds).filter((tag) => !chosenGroups.includes(tag.group));
  return { ...values, name: earlier.name ?? '', tagIds: [...values.tagIds, ...added.map((tag) => tag.id)] };
}
