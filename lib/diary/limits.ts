import { counted, lengthOf } from '@/lib/basics/text';

export const MEGABYTE = 1_000_000;

export const LIMITS = {
  nameLength: 100,
  memoLength: 2_000,
  tagNameLength: 20,
  packNameLength: 30,
  records: 200_000,
  imageBytes: 100 * MEGABYTE,
  databaseBytes: 200 * MEGABYTE,
  backupEntries: 500_000,
} as const;

/** Names the limit that `text` passes, if it does. `subject` opens the sentence: "A name". */
export function lengthError(subject: string, text: string, limit: number): string | undefined {
  const length = lengthOf(text);
  if (length <= limit) return undefined;
  return `${subject} can have at most ${counted(limit, 'character')}; this is ${length - limit} too many`;
}
