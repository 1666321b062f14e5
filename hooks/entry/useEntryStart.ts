import type { Services } from '@/lib/actions/services';
import { dayOf, isDay, stampOf } from '@/lib/basics/time';
import { resumedEntry } from '@/lib/diary/entry/draft';
import { withPrefill } from '@/lib/diary/entry/prefill';
import { asBought, entryForEdit } from '@/lib/diary/entry/reopen';
import { blankEntry, type EntryValues } from '@/lib/diary/entry/values';
import { templateFrom } from '@/lib/views/templates';
import type { EntryParams } from '../navigation';
import { useServices } from '../useDiary';
import { useDiarySnapshot } from '../useDiarySnapshot';

/** `untouched` is the form before any change: what an edit is compared with before it is left. */
export type EntryStart = { values: EntryValues; untouched: EntryValues };

function createInitialValues(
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

/** Returns the route's initial form values, or undefined while no record has `params.id`. */
export function useEntryStart(params: EntryParams & { id?: string }): EntryStart | undefined {
  const services = useServices();
  return useDiarySnapshot((diary) => {
    const untouched = createInitialValues(services, params);
    if (!untouched) return undefined;
    const draft = services.drafts.all().find(({ values }) => values.id === (params.id ?? params.draft));
    return { untouched, values: draft ? resumedEntry(diary, draft) : untouched };
  });
}
