import type { Separators } from '@/lib/basics/money';
import { failure, success, type Result } from '@/lib/basics/result';
import { tidyText } from '@/lib/basics/text';
import { lengthError, LIMITS } from '../limits';
import type { DiaryRecord, Photo } from '../shape';
import { checkMoney } from './checkMoney';
import type { EntryErrors, EntryValues } from './values';

type Label = 'name' | 'memo' | 'tagIds';

/** An entry that is fit to be saved. With `months`, its amount and share are a plan's total. */
export type CheckedEntry = Pick<EntryValues, 'isEdit' | 'repeats'> & {
  fields: Omit<DiaryRecord, 'photoId' | 'kind' | 'parentId' | 'createdAt' | 'updatedAt'>;
  photo?: Photo;
  months?: number;
};

/** The name, the memo and the tags, as they will be stored. */
export function checkLabels(values: Pick<EntryValues, Label>): Result<Pick<DiaryRecord, Label>, EntryErrors> {
  const { tagIds } = values;
  const name = tidyText(values.name);
  const memo = values.memo.trim();
  const errors = Object.entries({
    tagIds: tagIds.length === 0 ? 'Choose at least one tag' : undefined,
    name: lengthError('A name', name, LIMITS.nameLength),
    memo: lengthError('A memo', memo, LIMITS.memoLength),
  }).filter(([, error]) => error);
  return errors.length > 0
    ? failure(Object.fromEntries(errors))
    : success({ name: name || undefined, memo: memo || undefined, tagIds });
}

/** The entry as it will be stored, or every error at once. */
export function checkEntry(values: EntryValues, separators: Separators): Result<CheckedEntry, EntryErrors> {
  const { id, currency, occurredAt, rating, photo, isEdit, repeats } = values;
  const money = checkMoney(values, separators);
  const labels = checkLabels(values);
  if (!money.ok || !labels.ok)
    return failure({ ...(!money.ok && money.reason), ...(!labels.ok && labels.reason) });

  const { amounts, months } = money.value;
  const fields = { id, ...amounts, currency, occurredAt, ...labels.value, rating };
  return success({ fields, photo, months, repeats, isEdit });
}
