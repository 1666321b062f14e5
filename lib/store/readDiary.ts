import { success } from '@/lib/basics/result';
import { diarySplitter } from '@/lib/diary/diaryBytes';
import { recogniseDiary, type Recognised } from '@/lib/diary/recognise';
import type { Diary } from '@/lib/diary/shape';
import type { Disk } from '@/lib/ports/disk';

/** Is given the newest months while older ones are still unread. Reading waits for it. */
export type OnPart = (newest: Diary) => Promise<void>;

async function readInParts(disk: Disk, path: string, onPart: OnPart): Promise<Diary> {
  const splitter = diarySplitter();
  let read: Diary | undefined;

  function add(text: string): Diary {
    const part = recogniseDiary(text);
    if (!part.ok) throw new Error(part.reason);
    read = read ? { ...read, months: [...read.months, ...part.value.months] } : part.value;
    return read;
  }

  await disk.readTextInPieces(path, async (piece) => {
    for (const text of splitter.partsWith(piece)) await onPart(add(text));
  });
  return add(splitter.lastPart());
}

/** iOS will not read damaged bytes as text. If the bytes themselves can be read, the fault is in them. */
function textOf(disk: Disk, path: string): Promise<string> {
  return disk.readText(path).catch(() => disk.readBytes(path).then(() => ''));
}

/** The parts rest on the file's layout, so when they fail, only the whole text can say what is wrong. */
export function readDiary(disk: Disk, path: string, onPart: OnPart): Promise<Recognised> {
  return readInParts(disk, path, onPart).then(success, async () => recogniseDiary(await textOf(disk, path)));
}
