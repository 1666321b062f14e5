import { useFormik } from 'formik';
import { useEffect, useRef } from 'react';
import { isBlank, minorOf } from '@/lib/basics/amountInput';
import type { Separators } from '@/lib/basics/money';
import type { Result } from '@/lib/basics/result';
import { stampOf, type Stamp } from '@/lib/basics/time';
import { checkEntry } from '@/lib/diary/entry/check';
import { datedNow } from '@/lib/diary/entry/dating';
import { followsClock, isEmptyEntry, type EntryErrors, type EntryValues } from '@/lib/diary/entry/values';
import { useClosingWrite, type ClosingWrite } from '../useClosingWrite';
import { useMoneyStyle, useServices } from '../useDiary';
import { useStableCallback } from '../useStableCallback';
import type { EntryStart } from './useEntryStart';

/** Keeps its identity, and goes on keeping the draft after the screen has closed. */
export type UpdateEntry = (edit: (values: EntryValues, now: Stamp) => EntryValues) => void;

export type EntryForm = ClosingWrite & {
  values: EntryValues;
  errors: EntryErrors;
  saveAttempts: number;
  isSaving: boolean;
  update: UpdateEntry;
  /** The values as they are now, even between two renders. */
  latest(): EntryValues;
  save(): void;
};

function errorsOf(values: EntryValues, separators: Separators): EntryErrors {
  const checked = checkEntry(values, separators);
  return checked.ok ? {} : checked.reason;
}

/** Before Save, what is wrong is shown, and not what is merely still missing. */
function earlyErrorsOf(values: EntryValues, separators: Separators): EntryErrors {
  const amount = minorOf(values.amount, values.currency, separators);
  const isMissing = amount.ok ? amount.value === 0 : isBlank(values.amount);
  return { ...errorsOf(values, separators), tagIds: undefined, ...(isMissing && { amount: undefined }) };
}

export function useEntryForm(start: EntryStart, write: () => Promise<Result<unknown>>): EntryForm {
  const { device, drafts } = useServices();
  const separators = useMoneyStyle();
  const closing = useClosingWrite(() => void drafts.discard(start.values.id));

  const formik = useFormik({
    initialValues: start.values,
    // Errors are worked out while rendering, so a key costs one render and not two.
    validateOnChange: false,
    validate: (values) => errorsOf(values, separators),
    onSubmit: () => closing.finishWith(write),
  });
  // Formik works on a deep copy of the values; starting from it lets memoised parts rest at the first key.
  const current = useRef(formik.values);

  const update: UpdateEntry = useStableCallback((edit) => {
    if (closing.phase() === 'finished') return;
    const now = stampOf(device.now());
    const values = edit(
      followsClock(current.current) ? datedNow(current.current, now) : current.current,
      now,
    );
    current.current = values;
    void formik.setValues(values);
    void (values.isEdit || isEmptyEntry(values) ? drafts.discard(values.id) : drafts.keep({ values }));
  });

  // A resumed draft no longer waits for the camera.
  useEffect(() => {
    if (start.values !== start.untouched) update((values) => values);
  }, [start, update]);

  return {
    ...closing,
    values: formik.values,
    errors: (formik.submitCount > 0 ? errorsOf : earlyErrorsOf)(formik.values, separators),
    saveAttempts: formik.submitCount,
    isSaving: formik.isSubmitting,
    update,
    latest: useStableCallback(() => current.current),
    save: useStableCallback(() => void formik.submitForm()),
  };
}
