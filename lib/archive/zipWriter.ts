import { Zip, type ZipInputFile } from 'fflate';
import type { ByteWriter } from '@/lib/ports/disk';

type ZipWriter = {
  /** Stores a file uncompressed. The caller brings the CRC, which is slow to work out on a phone. */
  add(path: string, bytes: Uint8Array, crc: number): Promise<void>;
  addFolder(name: string): Promise<void>;
  finish(): Promise<void>;
};

// fflate throws for a date outside these years, as that of a clock that was never set is.
const EARLIEST = Date.UTC(1980, 0, 2);
const LATEST = Date.UTC(2099, 11, 30);
// Readers take this count for a sign of ZIP64, which fflate writes only above it.
const AMBIGUOUS_COUNT = 0xffff;

export function zipWriter(output: ByteWriter, now: Date): ZipWriter {
  const mtime = Math.min(Math.max(now.getTime(), EARLIEST), LATEST);
  const waiting: Uint8Array[] = [];
  let count = 0;
  const zip = new Zip((fault, bytes) => {
    if (fault) throw fault;
    waiting.push(bytes);
  });

  async function flush(): Promise<void> {
    for (const bytes of waiting.splice(0)) await output.write(bytes);
  }

  function add(filename: string, bytes: Uint8Array, crc: number): Promise<void> {
    const entry: ZipInputFile = { filename, size: bytes.length, crc, compression: 0, mtime };
    zip.add(entry);
    entry.ondata!(null, bytes as Uint8Array<ArrayBuffer>, true);
    count++;
    return flush();
  }

  const addFolder = (name: string): Promise<void> => add(`${name}/`, new Uint8Array(), 0);

  return {
    add,
    addFolder,
    async finish() {
      if (count === AMBIGUOUS_COUNT) await addFolder('padding');
      zip.end();
      await flush();
    },
  };
}
