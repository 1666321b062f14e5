import * as fc from 'fast-check';
import { imagesOf } from '@/lib/archive/images';
import { documentFiles, phone, putDocument } from '@/test/doubles/phone';
import {
  backupOf,
  documentBytes,
  fullDiary,
  offer,
  restore,
  smallDiary,
  startWith,
  wholeOf,
  wholeOnPhone,
} from '@/test/support/backups';
import { valueOf } from '@/test/support/diaries';
import { breakDiskAt, startServices } from '@/test/support/services';
import { rezipped } from '@/test/support/zips';

let contents, zip;
beforeEach(async () => (zip = await backupOf((contents = fullDiary()))));
afterEach(() => expect(phone.openHandles).toBe(0));

const otherFiles = () => documentFiles().filter((path) => !path.startsWith('database.json'));
const pathsOf = ({ files }) => [...files.keys()].sort();
const renamed = (files, rename) =>
  Object.fromEntries(Object.entries(files).map(([path, bytes]) => [rename(path), bytes]));
const junk = Buffer.from('junk');

test('a restore replaces the diary, and the old photos and temporary files go', async () => {
  const services = await startWith(smallDiary());
  valueOf(await restore(services, zip));
  expect([wholeOnPhone(services), otherFiles()]).toEqual([wholeOf(contents), pathsOf(contents)]);
});

test('declining changes nothing and leaves no copy', async () => {
  const old = smallDiary();
  const services = await startWith(old);
  await valueOf(await offer(services, zip)).decline();
  expect([wholeOnPhone(services), otherFiles()]).toEqual([wholeOf(old), pathsOf(old)]);
});

test.each([
  ['deflated', (files) => files],
  [
    'in a folder, on a Mac',
    (files) => ({
      '내 백업/': new Uint8Array(),
      ...renamed(files, (path) => `내 백업/${path}`),
      '내 백업/.DS_Store': junk,
      '내 백업/photos/.DS_Store': junk,
      '__MACOSX/내 백업/._manifest.json': junk,
      '__MACOSX/내 백업/photos/._latte.jpg': junk,
    }),
  ],
  [
    'with backslashes, on Windows',
    (files) => renamed({ ...files, 'photos/Thumbs.db': junk }, (path) => `a/b/${path}`.replaceAll('/', '\\')),
  ],
  ['with “./” before each name', (files) => renamed(files, (path) => `./${path}`)],
  [
    'after an editor saved its manifest',
    (files) => ({
      ...files,
      'manifest.json': Buffer.from(`\uFEFF${Buffer.from(files['manifest.json'])}\r\n`),
    }),
  ],
])('a backup zipped again %s restores like the original', async (_, edit) => {
  const services = await startWith();
  valueOf(await restore(services, rezipped(zip, edit)));
  expect([wholeOnPhone(services), otherFiles()]).toEqual([wholeOf(contents), pathsOf(contents)]);
});

test('a deflated photo of many chunks comes back whole', async () => {
  const large = smallDiary('large', Array.from({ length: 200_000 }, (_, index) => Math.sin(index)).join());
  const deflated = rezipped(await backupOf(large));
  valueOf(await restore(await startWith(), deflated));
  expect(documentBytes('photos/large.jpg').equals(large.files.get('photos/large.jpg'))).toBe(true);
});

test('no cut and no flipped byte ever restores wrong data', async () => {
  const old = smallDiary();
  const harm = fc.record({
    original: fc.constantFrom(zip, rezipped(zip)),
    at: fc.noBias(fc.nat()),
    mask: fc.option(fc.integer({ min: 1, max: 255 })),
  });
  await fc.assert(
    fc.asyncProperty(harm, async ({ original, at, mask }) => {
      const index = at % original.length;
      const harmed = mask
        ? Buffer.from(original).fill(original[index] ^ mask, index, index + 1)
        : original.subarray(0, index);
      const services = await startWith(old);
      const restored = await restore(services, harmed);
      // A flip may land where it harms no data, as in a file's date.
      if (restored.ok) expect(mask).not.toBeNull();
      else expect(restored.reason).toMatch(/^(This|A backup|“)/);
      const expected = restored.ok ? contents : old;
      expect([wholeOnPhone(services), otherFiles()]).toEqual([wholeOf(expected), pathsOf(expected)]);
    }),
    { numRuns: 500 },
  );
});

test('images that are here intact are not written again, and a damaged one is mended', async () => {
  const services = await startWith(contents);
  putDocument('photos/latte.jpg', 'worn');
  const moved = [];
  phone.beforeDiskStep = (step, uri) => step === 'move' && uri.includes('/tmp/') && moved.push(uri);
  valueOf(await restore(services, zip));
  expect(moved).toHaveLength(1);
  expect(wholeOnPhone(services).images).toEqual(wholeOf(contents).images);
  expect(otherFiles()).toEqual([...imagesOf(services.store.diary()).keys()].sort());
});

test.each(['stop', 'fault'])(
  'a %s at any step leaves the old diary or the new one, whole, though both name one file',
  async (how) => {
    const old = smallDiary('latte', 'another picture');
    const namesAside = (whole) =>
      JSON.stringify(whole, (key, value) => (key === 'filePath' ? undefined : value));
    const outcomes = new Set();
    for (let step = 0; ; step++) {
      const services = await startWith(old);
      const trap = breakDiskAt(step, how);
      const restored = await restore(services, zip);
      trap.lift();
      const found = wholeOnPhone(await startServices());
      const isOld = found.diary.stickers.length === 0;
      if (isOld) expect(found).toEqual(wholeOf(old));
      else expect(namesAside(found)).toBe(namesAside(wholeOf(contents)));
      if (how === 'fault') expect(restored.ok).toBe(!isOld);
      if (how === 'fault' && isOld) expect(otherFiles()).toEqual(pathsOf(old));
      if (!trap.hasSprung) break;
      outcomes.add(isOld);
    }
    expect(outcomes.size).toBe(2);
  },
);

test.each(['Checking records', 'Unpacking photos', 'Putting photos in place'])(
  'Cancel during “%s” changes nothing',
  async (cancelAt) => {
    const old = smallDiary();
    const services = await startWith(old);
    const work = new AbortController();
    const watch = { signal: work.signal, onProgress: ({ stage }) => stage === cancelAt && work.abort() };
    expect((await restore(services, zip, watch)).ok).toBe(false);
    expect([wholeOnPhone(services), otherFiles()]).toEqual([wholeOf(old), pathsOf(old)]);
  },
);

test('a backup that would not fit is refused before it is unpacked', async () => {
  const small = rezipped(await backupOf(smallDiary('large', Buffer.alloc(2_000_000))));
  const services = await startWith();
  phone.room = 6_500_000;
  expect((await offer(services, small)).reason).toMatch(/^Not enough space/);
  await valueOf(await offer(services, zip)).decline();
  expect(otherFiles()).toEqual([]);
});

test.each([-1, 40, 1000])(
  'storage that ends %d bytes after the zip’s copy gives “Not enough space”',
  async (spare) => {
    const old = smallDiary();
    const services = await startWith(old);
    Object.assign(phone, { room: zip.length + spare, reportedRoom: null });
    expect((await restore(services, zip)).reason).toMatch(/^Not enough space/);
    expect([wholeOnPhone(await startServices()), otherFiles()]).toEqual([wholeOf(old), pathsOf(old)]);
  },
);
