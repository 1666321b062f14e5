import Papa from 'papaparse';
import { toMajor } from '@/lib/basics/money';
import type { Watch } from '@/lib/basics/progress';
import { dayOf, timeOf } from '@/lib/basics/time';
import { myAmount } from '@/lib/diary/records';
import type { Diary, DiaryRecord, Tag, TagGroup } from '@/lib/diary/shape';
import { tagsOf } from '@/lib/diary/tags';
import type { ByteWriter } from '@/lib/ports/disk';
import { eachWatched } from './watch';

export type ExportFormat = 'csv' | 'json';

const COLUMNS = [
  'date',
  'name',
  'amount',
  'my amount',
  'currency',
  'purpose',
  'context',
  'means',
  'rating',
  'memo',
] as const;

type Row = Record<(typeof COLUMNS)[number], string>;
type Layout = { opening: string; page(rows: Row[]): string; betweenPages: string; ending: string };

// Papa's own pattern misses a cell with a line break. East Asian spreadsheets also run the full-width signs.
const FORMULA = /^[=+\-@＝＋－＠\t\r\n]/;

function rowOf(record: DiaryRecord, allTags: readonly Tag[]): Row {
  const tags = tagsOf(allTags, record.tagIds);
  const namesIn = (group: TagGroup): string =>
    tags.flatMap((tag) => (tag.group === group ? tag.name : [])).join(';');
  return {
    date: record.occurredAt,
    name: record.name ?? '',
    amount: toMajor(record),
    'my amount': toMajor({ amount: myAmount(record), currency: record.currency }),
    currency: record.currency,
    purpose: namesIn('purpose'),
    context: namesIn('context'),
    means: namesIn('means'),
    rating: record.rating,
    memo: record.memo ?? '',
  };
}

function csvLines(rows: Row[]): string {
  const dated = rows.map((row) => ({ ...row, date: `${dayOf(row.date)} ${timeOf(row.date)}` }));
  return `${Papa.unparse(dated, { columns: [...COLUMNS], header: false, escapeFormulae: FORMULA })}\r\n`;
}

// An amount has at most 13 digits, which a JSON number gives back exactly.
function jsonLine(row: Row): string {
  return `\n${JSON.stringify({ ...row, amount: Number(row.amount), 'my amount': Number(row['my amount']) })}`;
}

const LAYOUTS: Record<ExportFormat, Layout> = {
  // Excel reads a file without the byte order mark in the system's own encoding.
  csv: { opening: `\uFEFF${COLUMNS.join()}\r\n`, page: csvLines, betweenPages: '', ending: '' },
  json: { opening: '[', page: (rows) => rows.map(jsonLine).join(), betweenPages: ',', ending: '\n]\n' },
};

/** Writes one row for each record, newest first, a month at a time. */
export async function writeExport(
  diary: Diary,
  format: ExportFormat,
  output: ByteWriter,
  watch: Watch,
): Promise<void> {
  const layout = LAYOUTS[format];
  const write = (text: string): Promise<void> => output.write(new TextEncoder().encode(text));
  await write(layout.opening);
  await eachWatched(watch, 'Writing records', diary.months, (page) => {
    const rows = page.records.map((record) => rowOf(record, diary.tags));
    return write((page === diary.months[0] ? '' : layout.betweenPages) + layout.page(rows));
  });
  await write(layout.ending);
}
