import { crc32 } from 'node:zlib';
import { inTempFolder } from '@/dev/nodeServices';
import { listZip } from '@/lib/archive/zipReader';
import { zipWriter } from '@/lib/archive/zipWriter';
import { success } from '@/lib/basics/result';
import { diaryOf, photo, record, valueOf } from '@/test/support/diaries';
import { sha256 } from '@/test/support/zips';
import { createBackup, offerRestore } from '.';

/** A file that keeps the very pieces that it was given, so that one picture written many times costs nothing. */
function pieceFile() {
  const pieces = [];
  const file = {
    size: 0,
    close: async () => {},
    async write(bytes) {
      pieces.push({ start: file.size, end: (file.size += bytes.length), bytes });
    },
    async read(offset, length) {
      const touched = pieces.filter(({ start, end }) => end > offset && start < offset + length);
      const parts = touched.map(({ start, bytes }) =>
        bytes.subarray(Math.max(0, offset - start), offset + length - start),
      );
      return new Uint8Array(parts.length === 1 ? parts[0] : Buffer.concat(parts));
    },
  };
  return file;
}

test('2,000 photos of 400 kB pass through backup and restore a few megabytes at a time', () =>
  inTempFolder(async (services) => {
    const picture = new Uint8Array(400_000).fill(7);
    const facts = { size: picture.length, crc32: crc32(picture), sha256: sha256(picture) };
    const records = Array.from({ length: 2000 }, (_, index) => {
      const file = { filePath: `photos/${index}.jpg`, ...facts };
      return record({ photo: photo('', { ...file, thumbnail: file }) });
    });
    valueOf(await services.store.change(() => success(diaryOf(records))));

    // What has been read and not yet written is what must be in memory.
    const flow = { held: 0, peak: 0, written: 0 };
    const taken = (bytes) => ((flow.peak = Math.max(flow.peak, (flow.held += bytes.length))), bytes);
    const given = (bytes) => (
      (flow.held = Math.max(0, flow.held - bytes.length)),
      (flow.written += bytes.length),
      bytes
    );
    const zip = pieceFile();
    const open = async () => ({ ...zip, read: (...range) => zip.read(...range).then(taken) });
    const disk = {
      ...services.device.disk,
      freeSpace: async () => null,
      readBytes: async () => taken(picture),
      openReader: open,
      openWriter: async () => ({ ...zip, write: (bytes) => zip.write(given(bytes)) }),
      write: async (_, chunks) => chunks.forEach(given),
      move: async () => {},
    };
    const watched = { ...services, device: { ...services.device, disk } };

    valueOf(await createBackup(watched));
    valueOf(await valueOf(await offerRestore(watched, { open })).accept());
    await services.files.tidy();
    expect(flow.written).toBeGreaterThan(2 * 800e6);
    expect(flow.peak).toBeLessThan(5e6);
  }));

test('a zip of exactly 65,535 files, the count at which ZIP64 begins, can be read', async () => {
  const file = pieceFile();
  const zip = zipWriter(file, new Date());
  for (let index = 0; index < 65_535; index++) await zip.add(String(index), new Uint8Array(), 0);
  await zip.finish();
  expect((await listZip(file)).size).toBe(65_535);
});

test('a directory past the limit is refused without being read', async () => {
  const file = pieceFile();
  const megabyte = new Uint8Array(1e6);
  for (let count = 0; count < 101; count++) await file.write(megabyte);
  const ending = Buffer.alloc(22);
  ending.write('PK\x05\x06');
  ending.writeUInt32LE(file.size, 12);
  await file.write(ending);
  await expect(listZip(file)).rejects.toThrow('list of files is larger than the 100 MB');
});
