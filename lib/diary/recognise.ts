import { isKnownCurrency } from '@/lib/basics/currencies';
import { failure, success, type Result } from '@/lib/basics/result';
import { SCHEMA_VERSION, type Diary, type MonthPage } from './shape';

export type Recognised = Result<Diary, 'damaged' | 'newer'>;

function isSoundPage({ month, records, photos }: MonthPage): boolean {
  return (
    records.every(
      (record) =>
        typeof record.id === 'string' &&
        Number.isInteger(record.amount) &&
        Number.isInteger(record.reimbursed) &&
        isKnownCurrency(record.currency) &&
        record.occurredAt.startsWith(month) &&
        Array.isArray(record.tagIds),
    ) &&
    photos.every(
      (photo) => typeof photo.filePath === 'string' && typeof photo.thumbnail.filePath === 'string',
    )
  );
}

function isSound(diary: Diary): boolean {
  const lists = [
    diary.tags,
    diary.stickerPacks,
    diary.stickers,
    diary.instalments,
    diary.recurring,
    diary.balances,
  ];
  return (
    diary.schemaVersion === SCHEMA_VERSION &&
    isKnownCurrency(diary.settings.defaultCurrency) &&
    lists.every(Array.isArray) &&
    diary.months.every(isSoundPage)
  );
}

/** The quick check that launch gives the app's own file. A restore applies the full schema. */
export function recogniseDiary(text: string): Recognised {
  try {
    const diary = JSON.parse(text) as Diary;
    if (diary.schemaVersion > SCHEMA_VERSION) return failure('newer');
    return isSound(diary) ? success(diary) : failure('damaged');
  } catch {
    // Broken JSON, or a part that is missing altogether.
    return failure('damaged');
  }
}
