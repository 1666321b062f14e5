import { useFormik } from 'formik';
import { changeWithUndo } from '@/lib/actions/changes';
import { success, type Result } from '@/lib/basics/result';
import { checkItem, itemValues, type ItemErrors, type ItemValues } from '@/lib/diary/recurring/form';
import { deleteItem, editItem, type RecurringTerms } from '@/lib/diary/recurring/items';
import type { Recurring } from '@/lib/diary/shape';
import { useClosingWrite, type ClosingWrite } from './useClosingWrite';
import { useChange, useMoneyStyle, useServices } from './useDiary';
import { announce } from './useNotice';
import { useStableCallback } from './useStableCallback';

export type ItemForm = ClosingWrite & {
  values: ItemValues;
  errors: ItemErrors;
  isSaving: boolean;
  hasUnsavedEdit: boolean;
  update(edit: (values: ItemValues) => ItemValues): void;
  save(): void;
  remove(): void;
};

/** The edit of a recurring item. */
export function useItemForm(item: Recurring): ItemForm {
  const services = useServices();
  const separators = useMoneyStyle();
  const change = useChange();
  const closing = useClosingWrite();
  const formik = useFormik({ initialValues: itemValues(item), onSubmit: submit });
  const checked = checkItem(formik.values, separators);

  async function submit(): Promise<void> {
    if (checked.ok) await closing.finishWith(() => write(checked.value));
  }

  async function write(terms: RecurringTerms): Promise<Result<unknown>> {
    const saved = await change((diary, moment) => success(editItem(diary, terms, moment)));
    if (saved.ok) announce('Saved');
    return saved;
  }

  async function writeRemoval(): Promise<Result<unknown>> {
    const removed = await changeWithUndo(services, (diary) => success(deleteItem(diary, item.id)));
    if (removed.ok) announce('Deleted', removed.value);
    return removed;
  }

  return {
    ...closing,
    values: formik.values,
    errors: checked.ok ? {} : checked.reason,
    // The field in question may be scrolled out of sight.
    failure: formik.submitCount > 0 && !checked.ok ? 'Not saved yet. See the note above.' : closing.failure,
    isSaving: formik.isSubmitting,
    hasUnsavedEdit: JSON.stringify(checked) !== JSON.stringify(checkItem(formik.initialValues, separators)),
    update: useStableCallback((edit) => void formik.setValues(edit)),
    save: () => void formik.submitForm(),
    remove: () => void closing.finishWith(writeRemoval),
  };
}
