import { useMemo } from 'react';
import { changeWithUndo } from '@/lib/actions/changes';
import { saveEntry, sparingPhoto } from '@/lib/actions/entries';
import { failure, type Result } from '@/lib/basics/result';
import type { Change } from '@/lib/diary/change';
import { checkEntry } from '@/lib/diary/entry/check';
import { useMoneyStyle, useServices } from '../useDiary';
import { announce } from '../useNotice';
import { useStableCallback } from '../useStableCallback';
import { confirmSaved } from './confirmSaved';
import { useEditKeptWhileAway } from './useEditKeptWhileAway';
import { useEntryForm, type EntryForm } from './useEntryForm';
import { useEntryPhoto, type EntryPhoto } from './useEntryPhoto';
import type { EntryStart } from './useEntryStart';

type Entry = {
  form: EntryForm;
  photo: EntryPhoto;
  /** An edit that would be lost by leaving. A new entry never is, since it stays as a draft. */
  hasUnsavedEdit: boolean;
  remove(removal: Change): void;
};

/** Record Entry, for a new record and an edit alike. */
export function useEntry(start: EntryStart): Entry {
  const services = useServices();
  const separators = useMoneyStyle();
  const form = useEntryForm(start, write);
  const photo = useEntryPhoto(form);

  async function write(): Promise<Result<unknown>> {
    const imported = await photo.settled();
    const entry = checkEntry(form.latest(), separators);
    if (!imported.ok || !entry.ok) return failure('Not saved yet. See the note above.');
    const saved = await saveEntry(services, entry.value);
    if (saved.ok) confirmSaved(entry.value.fields, sparingPhoto(services, form.latest(), saved.value));
    return saved;
  }

  async function writeRemoval(removal: Change): Promise<Result<unknown>> {
    const removed = await changeWithUndo(services, removal);
    if (removed.ok) announce('Deleted', removed.value);
    return removed;
  }

  const untouched = useMemo(
    () => JSON.stringify(checkEntry(start.untouched, separators)),
    [start, separators],
  );
  const hasUnsavedEdit =
    form.values.isEdit &&
    (!!photo.previewUri || JSON.stringify(checkEntry(form.values, separators)) !== untouched);
  useEditKeptWhileAway(hasUnsavedEdit, form);

  const remove = useStableCallback((removal: Change) => void form.finishWith(() => writeRemoval(removal)));
  return { form, photo, hasUnsavedEdit, remove };
}
