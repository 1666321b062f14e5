import { useState } from 'react';
import type { Services } from '@/lib/actions/services';
import { dayOf, isDay, stampOf } from '@/lib/basics/time';
import { resumedEntry } from '@/lib/diary/entry/draft';
import { withPrefill } from '@/lib/diary/entry/prefill';
import { asBought, entryForEdit } from '@/lib/diary/entry/reopen';
import { blankEntry, type EntryValues } from '@/lib/diary/entry/values';
import { templateFrom } from '@/lib/views/templates';
import type { EntryParams } from '../navigation';
import { useServices } from '../useDiary';

/** `untouched` is the form before any change: what an edit is compared with before it is left. */
export type EntryStart = { values: EntryValues; untouched: EntryValues };

function untouchedEntry(
  { device, store }: Services,
  params: EntryParams & { id?: string },
): EntryValues | undefined {
  const diary = store.diary();
  const now = stampOf(device.now());
  if (params.id) {
    const record = store.get(params.id)?.record;
    return record && entryForEdit(diary, record, dayOf(now));
  }
  const day = params.day && isDay(params.day) ? params.day : undefined;
  const blank = blankEntry(device.makeId(), diary.settings.defaultCurrency, now, day);
  const original = params.like ? store.get(params.like)?.record : undefined;
  if (!original) return blank;
  const { whole, months } = asBought(diary, original);
  return { ...withPrefill(blank, templateFrom(diary, whole, now), device.makeId(), now), months };
}

/** The form that a route opens with, or nothing when its record is gone. Worked out once. */
export function useEntryStart(params: EntryParams & { id?: string }): EntryStart | undefined {
  const services = useServices();
  const [start] = useState(() => {
    const untouched = untouchedEntry(services, params);
    const draft = services.drafts.all().find(({ values }) => values.id === (params.id ?? params.draft));
    return (
      untouched && { untouched, values: draft ? resumedEntry(services.store.diary(), draft) : untouched }
    );
  });
  return start;
}
