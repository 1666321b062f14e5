import { success } from '@/lib/basics/result';
import { diaryParts } from '@/lib/diary/diaryBytes';
import { recogniseDiary, type Recognised } from '@/lib/diary/recognise';
import type { Diary } from '@/lib/diary/shape';

/** About 1,400 records: short enough that a tap does not wait for it. */
const PART_LENGTH = 1_000_000;

/** Is given the newest months while older ones are still unread. Reading waits for it. */
export type OnPart = (newest: Diary) => Promise<void>;

/** Reads the text of database.json a part at a time. */
export async function readDiary(text: string, onPart: OnPart): Promise<Recognised> {
  let read: Diary | undefined;
  for (const partText of diaryParts(text, PART_LENGTH)) {
    if (read) await onPart(read);
    const part = recogniseDiary(partText);
    // The parts rest on the file's layout, so only the whole text can show that it is damaged.
    if (!part.ok) return recogniseDiary(text);
    read = read ? { ...read, months: [...read.months, ...part.value.months] } : part.value;
  }
  return success(read!);
}
