import { failure, success, type Result } from '@/lib/basics/result';
import { stampOf } from '@/lib/basics/time';
import { applyEntry } from '@/lib/diary/entry/apply';
import { checkEntry, type CheckedEntry } from '@/lib/diary/entry/check';
import { holdsOnlyCopy } from '@/lib/diary/entry/draft';
import { withPrefill } from '@/lib/diary/entry/prefill';
import { blankEntry, type EntryValues } from '@/lib/diary/entry/values';
import { withSettings } from '@/lib/diary/settings';
import type { Template } from '@/lib/diary/shape';
import { changeWithUndo, type Undo } from './changes';
import type { Services } from './services';

export function saveEntry(services: Services, entry: CheckedEntry): Promise<Result<Undo>> {
  return changeWithUndo(services, (diary) => applyEntry(diary, entry, services.device));
}

/** Taking back a new record returns it to the drafts, if its photo would otherwise be lost. */
export function sparingPhoto({ drafts }: Services, values: EntryValues, undo: Undo): Undo {
  if (values.isEdit || !holdsOnlyCopy(values)) return undo;
  return {
    ...undo,
    async takeBack() {
      const undone = await undo.takeBack();
      if (undone.ok) await drafts.keep({ values });
      return undone;
    },
  };
}

/** Logs a template as it is, dated now, as the record `id`. Whoever does so needs the hint no more. */
export function logAgain(services: Services, template: Template, id: string): Promise<Result<Undo>> {
  const { device } = services;
  const now = stampOf(device.now());
  const values = withPrefill(blankEntry(id, template.original.currency, now), template, device.makeId(), now);
  const entry = checkEntry(values, device.locale());
  return changeWithUndo(services, (diary) => {
    if (!entry.ok) return failure(Object.values(entry.reason).join('. '));
    const saved = applyEntry(diary, entry.value, device);
    return saved.ok && !diary.settings.holdHintSeen
      ? success(withSettings(saved.value, { holdHintSeen: true }))
      : saved;
  });
}
