import { NoSpaceError } from '@/lib/basics/faults';
import { counted } from '@/lib/basics/text';
import { DATABASE_FILE } from '@/lib/diary/files';
import { LIMITS, MEGABYTE } from '@/lib/diary/limits';
import type { Disk } from '@/lib/ports/disk';
import { quoted, Refusal } from './refusal';

// Free space is an estimate, and the next record must still fit.
const SPARE_BYTES = 5 * MEGABYTE;

function checkSize(subject: string, size: number, limit: number): void {
  if (size > limit)
    throw new Refusal(`${subject} is larger than the ${limit / MEGABYTE} MB that a backup allows.`);
}

export function checkFileSize(path: string, size: number): void {
  checkSize(quoted(path), size, path === DATABASE_FILE ? LIMITS.databaseBytes : LIMITS.imageBytes);
}

export function checkDirectorySize(size: number): void {
  checkSize('This zip’s list of files', size, LIMITS.imageBytes);
}

export function checkEntryCount(count: number): void {
  if (count <= LIMITS.backupEntries) return;
  throw new Refusal(`A backup can hold at most ${counted(LIMITS.backupEntries, 'file')}.`);
}

export function checkRecordCount(count: number): void {
  if (count <= LIMITS.records) return;
  throw new Refusal(`A backup can hold at most ${counted(LIMITS.records, 'record')}.`);
}

export async function checkRoom(disk: Disk, sizes: readonly number[]): Promise<void> {
  const free = await disk.freeSpace();
  if (free !== null && free < sizes.reduce((sum, size) => sum + size, SPARE_BYTES)) throw new NoSpaceError();
}
