import { randomUUID } from 'node:crypto';
import { replaceRecords } from '@/lib/diary/records';
import { freshDiary } from '@/lib/diary/settings';

export const EN_US = { decimal: '.', group: ',', defaultCurrency: 'KRW' };

let made = 0;

/** A record with usual values. `at` is a day or a day and time in Seoul; `photo` is for `diaryOf`. */
export function record({ at = '2027-01-06 12:00', ...fields } = {}) {
  const [day, time = '12:00'] = at.split(' ');
  const createdAt = new Date(Date.UTC(2026, 0, 1) + made++).toISOString();
  return {
    id: randomUUID(),
    amount: 4500,
    currency: 'KRW',
    occurredAt: `${day}T${time}:00+09:00`,
    kind: 'normal',
    reimbursed: 0,
    rating: 'none',
    tagIds: ['cafe'],
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

/** A Photo on files that need not exist. */
export function photo(name = randomUUID(), fields = {}) {
  const file = (filePath) => ({ filePath, size: 1, crc32: 1, sha256: 'a'.repeat(64) });
  return {
    id: randomUUID(),
    source: 'camera',
    width: 1600,
    height: 1200,
    ...file(`photos/${name}.jpg`),
    thumbnail: file(`photos/${name}-small.jpg`),
    ...fields,
  };
}

export function diaryOf(records, parts = {}) {
  const purchases = records.map(({ photo: picture, ...fields }) => ({ record: fields, photo: picture }));
  return replaceRecords({ ...freshDiary('KRW'), ...parts }, [], purchases);
}

/** A year with such long memos that its file is read in several parts. */
export function longDiary(others = []) {
  const dayIn = (month) => `2026-${String((month % 12) + 1).padStart(2, '0')}-15`;
  const year = Array.from({ length: 1200 }, (_, index) =>
    record({ at: dayIn(index), memo: 'm'.repeat(2000) }),
  );
  return diaryOf([...year, ...others]);
}

/** The value of a result that is expected to be a success. */
export function valueOf(result) {
  if (!result.ok) throw new Error(`Expected a success, got: ${JSON.stringify(result.reason)}`);
  return result.value;
}
