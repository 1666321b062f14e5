import type { Diary, MonthPage } from './shape';

// database.json is plain JSON with each month on a line of its own. A month's bytes are kept until
// it changes, so a save encodes one month and not ten years.

const encode = (text: string): Uint8Array => new TextEncoder().encode(text);

const LINE_FEED = 0x0a;
const COMMA = 0x2c;
const CLOSING_BRACE = 0x7d;
const BEFORE_MONTHS = ',"months":[\n';
const AFTER_MONTHS = '\n]}\n';
const BETWEEN_MONTHS = encode(',\n');
const ENDING = encode(AFTER_MONTHS);

const pageBytes = new WeakMap<MonthPage, Uint8Array>();

function bytesOf(page: MonthPage): Uint8Array {
  const { month, records, photos } = page;
  const bytes = pageBytes.get(page) ?? encode(JSON.stringify({ month, records, photos }));
  pageBytes.set(page, bytes);
  return bytes;
}

/** The content of database.json, in pieces. */
export function diaryChunks({ months, ...head }: Diary): Uint8Array[] {
  const opening = encode(JSON.stringify(head).slice(0, -1) + BEFORE_MONTHS);
  const lines = months.flatMap((page) => [BETWEEN_MONTHS, bytesOf(page)]).slice(1);
  return [opening, ...lines, ENDING];
}

/** The text as documents of the same head and about `length` of months each; in any other layout, as one. */
export function* diaryParts(text: string, length: number): Generator<string> {
  const head = text.slice(0, text.indexOf('\n') + 1);
  let start = head.length;
  let end = head.endsWith(BEFORE_MONTHS) ? text.indexOf(',\n', start + length) : -1;
  while (end >= 0) {
    yield head + text.slice(start, end) + AFTER_MONTHS;
    start = end + 2;
    end = text.indexOf(',\n', start + length);
  }
  yield head + text.slice(start);
}

function startsWith(bytes: Uint8Array, start: Uint8Array): boolean {
  return start.every((byte, index) => bytes[index] === byte);
}

/** Takes each month's bytes from the file that `diary` was read from, if it is laid out as ours are. */
export function adoptBytes(diary: Diary, file: Uint8Array): void {
  const lines = new Map<MonthPage, Uint8Array>();
  let end = file.indexOf(LINE_FEED);
  for (const page of diary.months) {
    const start = end + 1;
    end = file.indexOf(LINE_FEED, start);
    const line = file.subarray(start, file[end - 1] === COMMA ? end - 1 : end);
    const opening = encode(`{"month":"${page.month}",`);
    if (end < 0 || !startsWith(line, opening) || line[line.length - 1] !== CLOSING_BRACE) return;
    lines.set(page, line);
  }
  if (file.length !== end + ENDING.length || !startsWith(file.subarray(end), ENDING)) return;
  for (const [page, line] of lines) pageBytes.set(page, line);
}
