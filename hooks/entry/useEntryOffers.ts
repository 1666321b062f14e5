import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Draft } from '@/lib/diary/entry/draft';
import { withoutPrefill, withPrefill } from '@/lib/diary/entry/prefill';
import { isEmptyEntry } from '@/lib/diary/entry/values';
import type { Template } from '@/lib/diary/shape';
import { suggestionsFor } from '@/lib/views/templates';
import { useDiary, useNow, useServices } from '../useDiary';
import type { UpdateEntry } from './useEntryForm';

/** The unfinished entries other than the open one. */
export function useOtherDrafts(openId: string): { drafts: Draft[]; discard(id: string): void } {
  const { drafts } = useServices();
  const selectOthers = useShallow((all: readonly Draft[]) =>
    all.filter(({ values }) => values.id !== openId && !values.isEdit && !isEmptyEntry(values)),
  );
  return {
    drafts: useSyncExternalStore(drafts.subscribe, () => selectOthers(drafts.all())),
    discard: (id) => void drafts.discard(id),
  };
}

/** Prefills the entry from a template, or with none, takes the prefill back. */
export function usePrefill(update: UpdateEntry): (template: Template | undefined) => void {
  const { device } = useServices();
  return useCallback(
    (template) =>
      update((values, now) =>
        template ? withPrefill(values, template, device.makeId(), now) : withoutPrefill(values),
      ),
    [device, update],
  );
}

export function useSuggestions(typed: string): Template[] {
  const diary = useDiary();
  const now = useNow();
  return useMemo(() => suggestionsFor(diary, typed, now), [diary, typed, now]);
}
