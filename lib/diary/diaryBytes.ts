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

/** In characters: a month or two for the first screen, then as much as a tap would not notice. */
const FIRST_PART = 250_000;
const LATER_PART = 1_000_000;

type Splitter = { partsWith(piece: string): Generator<string>; lastPart(): string };

/** Cuts the file's text into documents of the same head and some months each. Another layout stays in one. */
export function diarySplitter(): Splitter {
  let head = '';
  let rest = '';
  let length = FIRST_PART;
  return {
    *partsWith(piece) {
      rest += piece;
      let start = head ? 0 : rest.indexOf('\n') + 1;
      head ||= rest.slice(0, start);
      while (head.endsWith(BEFORE_MONTHS)) {
        const end = rest.indexOf(',\n', start + length);
        if (end < 0) break;
        yield head + rest.slice(start, end) + AFTER_MONTHS;
        start = end + 2;
        length = LATER_PART;
      }
      rest = rest.slice(start);
    },
    lastPart: () => head + rest,
  };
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
