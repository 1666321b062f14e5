import { unzipRaw, type ZipEntry } from 'unzipit';
import type { ByteReader } from '@/lib/ports/disk';
import { checkDirectorySize, checkEntryCount, checkFileSize } from './backupLimits';
import { provideInflation } from './inflation';
import { damaged, quoted, Refusal } from './refusal';

/** A zip's files by their path, with "/" between folders. */
export type ZipFiles = ReadonlyMap<string, ZipEntry>;

const ZIP64_END = { signature: 0x06064b50, length: 56, countAt: 32 };
const STORED_OR_DEFLATED = [0, 8];
const LEAVES_FOLDER = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** unzipit lists a directory of any size at once, so the limits are held against what it asks to read. */
async function listEntries(file: ByteReader): Promise<ZipEntry[]> {
  async function readWithinLimits(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
    checkDirectorySize(length);
    const bytes = await file.read(offset, length);
    const view = new DataView(bytes.buffer, bytes.byteOffset);
    if (length === ZIP64_END.length && view.getUint32(0, true) === ZIP64_END.signature) {
      checkEntryCount(Number(view.getBigUint64(ZIP64_END.countAt, true)));
    }
    return bytes;
  }

  let isListed = false;
  const { entries } = await unzipRaw({
    getLength: async () => file.size,
    read(offset, length) {
      if (offset < 0 || offset + length > file.size) throw new RangeError('Past the end of the file');
      return isListed ? file.read(offset, length) : readWithinLimits(offset, length);
    },
  });
  isListed = true;
  return entries;
}

/** Reads a zip's directory and unpacks nothing. What is no whole zip throws something other than a Refusal. */
export async function listZip(file: ByteReader): Promise<ZipFiles> {
  provideInflation();
  const files = new Map<string, ZipEntry>();
  for (const entry of await listEntries(file)) {
    const path = entry.name.replaceAll('\\', '/');
    if (LEAVES_FOLDER.test(path)) {
      throw new Refusal(`This zip holds a path that leaves the app’s folders: ${quoted(path)}.`);
    }
    if (!path.endsWith('/')) files.set(path, entry);
  }
  return files;
}

/** Refuses, by the directory alone, a file that cannot be unpacked or should not be. */
export function checkEntry(path: string, entry: ZipEntry): void {
  if (entry.encrypted) throw new Refusal('This zip has a password. Unpack it, and zip it again without one.');
  if (!STORED_OR_DEFLATED.includes(entry.compressionMethod)) {
    throw new Refusal('This zip is compressed in an unusual way. Unpack it, and zip it again with Deflate.');
  }
  checkFileSize(path, entry.size);
}

/** unzipit stops as soon as more comes out than the directory declared. */
export async function unpackEntry(path: string, entry: ZipEntry): Promise<Uint8Array> {
  try {
    return new Uint8Array(await entry.arrayBuffer());
  } catch {
    throw damaged(`${quoted(path)} cannot be unpacked`);
  }
}
