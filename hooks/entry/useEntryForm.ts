import { useFormik } from 'formik';
import { useEffect, useRef } from 'react';
import { isBlank, minorOf } from '@/lib/basics/amountInput';
import type { Separators } from '@/lib/basics/money';
import type { Result } from '@/lib/basics/result';
import { stampOf, type Stamp } from '@/lib/basics/time';
import { checkEntry, type EntryErrors } from '@/lib/diary/entry/check';
import { datedNow } from '@/lib/diary/entry/dating';
import { followsClock, isEmptyEntry, type EntryValues } from '@/lib/diary/entry/values';
import { goBack } from '../navigation';
import { useMoneyStyle, useServices } from '../useDiary';
import { useStableCallback } from '../useStableCallback';
import type { EntryStart } from './useEntryStart';

/** Keeps its identity, and goes on keeping the draft after the screen has closed. */
export type UpdateEntry = (edit: (values: EntryValues, now: Stamp) => EntryValues) => void;

type Phase = 'open' | 'writing' | 'finished';

export type EntryForm = {
  values: EntryValues;
  errors: EntryErrors;
  /** Why the last Save or Delete did not reach the disk. */
  failure?: string;
  saveAttempts: number;
  isSaving: boolean;
  update: UpdateEntry;
  /** The values as they are now, even between two renders. */
  latest(): EntryValues;
  save(): void;
  /** Runs the write that ends the entry, once, and closes the screen if it succeeds. */
  finishWith(write: () => Promise<Result<unknown>>): Promise<void>;
  phase(): Phase;
};

function errorsOf(values: EntryValues, separators: Separators): EntryErrors {
  const checked = checkEntry(values, separators);
  return checked.ok ? {} : checked.reason;
}

/** Before Save, what is wrong is shown, and not what is merely still missing. */
function earlyErrorsOf(values: EntryValues, separators: Separators): EntryErrors {
  const amount = minorOf(values.amount, values.currency, separators);
  const unreadable = amount.ok || isBlank(values.amount) ? undefined : amount.reason;
  return { ...errorsOf(values, separators), tagIds: undefined, amount: unreadable };
}

export function useEntryForm(start: EntryStart, write: () => Promise<Result<unknown>>): EntryForm {
  const { device, drafts } = useServices();
  const separators = useMoneyStyle();
  const phase = useRef<Phase>('open');

  const formik = useFormik({
    initialValues: start.values,
    // Errors are worked out while rendering, so a key costs one render and not two.
    validateOnChange: false,
    validate: (values) => errorsOf(values, separators),
    onSubmit: () => finishWith(write),
  });
  // Formik works on a deep copy of the values; starting from it lets memoised parts rest at the first key.
  const current = useRef(formik.values);

  const update: UpdateEntry = useStableCallback((edit) => {
    if (phase.current === 'finished') return;
    const now = stampOf(device.now());
    const values = edit(
      followsClock(current.current) ? datedNow(current.current, now) : current.current,
      now,
    );
    current.current = values;
    void formik.setValues(values);
    void (values.isEdit || isEmptyEntry(values) ? drafts.discard(values.id) : drafts.keep({ values }));
  });

  async function finishWith(finalWrite: () => Promise<Result<unknown>>): Promise<void> {
    if (phase.current !== 'open') return;
    phase.current = 'writing';
    const written = await finalWrite();
    phase.current = written.ok ? 'finished' : 'open';
    if (!written.ok) return formik.setStatus(written.reason);
    void drafts.discard(current.current.id);
    goBack();
  }

  // A resumed draft no longer waits for the camera.
  useEffect(() => {
    if (start.values !== start.untouched) update((values) => values);
  }, [start, update]);

  return {
    values: formik.values,
    errors: (formik.submitCount > 0 ? errorsOf : earlyErrorsOf)(formik.values, separators),
    failure: formik.status as string | undefined,
    saveAttempts: formik.submitCount,
    isSaving: formik.isSubmitting,
    update,
    latest: useStableCallback(() => current.current),
    save: useStableCallback(() => void formik.submitForm()),
    finishWith: useStableCallback(finishWith),
    phase: useStableCallback(() => phase.current),
  };
}
