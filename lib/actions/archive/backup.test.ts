import * as fc from 'fast-check';
import { success } from '@/lib/basics/result';
import { shiftDay } from '@/lib/basics/time';
import { device } from '@/lib/device';
import { deleteRecord } from '@/lib/diary/plans/instalments';
import { allRecords } from '@/lib/diary/records';
import { openServices } from '@/lib/state/openServices';
import { documentFiles, phone, resetPhone } from '@/test/doubles/phone';
import { anyDiary } from '@/test/support/anyDiary';
import {
  backupOf,
  documentBytes,
  fullDiary,
  restore,
  smallDiary,
  startWith,
  wholeOf,
  wholeOnPhone,
} from '@/test/support/backups';
import { diaryOf, record, valueOf } from '@/test/support/diaries';
import { breakDiskAt, installDiary, settle, startServices, takePhoto } from '@/test/support/services';
import { jsonIn, readIndependently, sha256 } from '@/test/support/zips';
import { changeDiary } from '../changes';
import { createBackup } from '.';

afterEach(() => expect(phone.openHandles).toBe(0));

async function restoredElsewhere(zip) {
  resetPhone();
  phone.documents = 'file:///another-phone/documents';
  phone.folders.add(phone.documents);
  valueOf(await restore(await startServices(), zip));
  return wholeOnPhone(await startServices());
}

test('hidden tags, a custom tag on a recurring item, the currency and every picture come back on a new phone', async () => {
  const contents = fullDiary();
  expect(await restoredElsewhere(await backupOf(contents))).toEqual(wholeOf(contents));
  expect(documentFiles('tmp')).toEqual([]);
});

test('any diary survives backup and restore unchanged', () =>
  fc.assert(
    fc.asyncProperty(anyDiary, async (contents) => {
      expect(await restoredElsewhere(await backupOf(contents))).toEqual(wholeOf(contents));
    }),
  ));

test('an independent zip reader finds the files of the manifest, with the CRCs noted at import', async () => {
  const contents = fullDiary();
  const services = await startWith(contents);
  const photo = valueOf((await takePhoto(services)).result);
  await services.store.save({ record: record(), photo });

  const { path, manifest } = valueOf(await createBackup(services));
  const { 'manifest.json': manifestHash, ...read } = await readIndependently(documentBytes(path));
  const paths = ['database.json', photo.filePath, photo.thumbnail.filePath, ...contents.files.keys()];
  const hashes = Object.fromEntries(paths.map((file) => [file, sha256(documentBytes(file))]));
  expect(read).toEqual({ ...hashes, 'photos/': sha256(''), 'stickers/': sha256('') });
  expect(Object.fromEntries(manifest.files.map((file) => [file.path, file.sha256]))).toEqual(hashes);
  expect(manifestHash).toBe(sha256(JSON.stringify(manifest)));
  expect(manifest).toMatchObject({
    schemaVersion: 1,
    counts: { records: 5, photos: 3, stickers: 1 },
    lost: [],
  });
  expect(path).toBe('tmp/zip/spendroll-backup-2027-01-07-0810.zip');
});

test('a record deleted during a backup is in it with its photo, which leaves the phone afterwards', async () => {
  const contents = smallDiary();
  const services = await startWith(contents);
  const [{ id }] = allRecords(contents.diary);
  async function sha256AfterDeleting(bytes) {
    await changeDiary(services, (diary) => success(deleteRecord(diary, id)));
    await settle();
    return sha256(bytes);
  }
  const { path } = valueOf(
    await createBackup({ ...services, device: { ...services.device, sha256: sha256AfterDeleting } }),
  );
  await settle();
  expect(documentFiles('photos')).toEqual([]);
  expect(await restoredElsewhere(documentBytes(path))).toEqual(wholeOf(contents));
});

test('a backup begun while a long diary is still being read holds all of it', async () => {
  installDiary(
    diaryOf(Array.from({ length: 9000 }, (_, ago) => record({ at: shiftDay('2027-01-06', -ago) }))),
  );
  let made;
  await openServices(device, (services) => {
    made ??= createBackup(services);
    return settle();
  });
  expect(valueOf(await made).manifest.counts.records).toBe(9000);
});

test('images that are already missing or damaged are listed, and the backup still restores', async () => {
  const { diary, files } = fullDiary();
  files.delete('stickers/star.png');
  files.get('photos/latte.jpg')[0] ^= 1;
  const zip = await backupOf({ diary, files });
  expect(jsonIn(zip, 'manifest.json').lost).toEqual([
    { path: 'photos/latte.jpg', reason: 'damaged' },
    { path: 'stickers/star.png', reason: 'missing' },
  ]);
  expect((await restoredElsewhere(zip)).diary).toEqual(diary);
  expect([...documentFiles('photos'), ...documentFiles('stickers')]).toEqual(['photos/latte-small.jpg']);
});

test.each([
  ['is known to be low', { room: 3_000_000 }],
  ['runs out on the way', { room: 3_000, reportedRoom: null }],
])('storage that %s gives “Not enough space” and leaves no partial file', async (_, storage) => {
  const services = await startWith(fullDiary());
  Object.assign(phone, storage);
  expect((await createBackup(services)).reason).toMatch(/^Not enough space/);
  expect(documentFiles('tmp')).toEqual([]);
});

test('a disk fault at any step of a backup is reported and leaves no partial file', async () => {
  for (let step = 0; ; step++) {
    const services = await startWith(smallDiary());
    const trap = breakDiskAt(step, 'fault');
    const made = await createBackup(services);
    if (!trap.hasSprung) return expect([made.ok, step > 20]).toEqual([true, true]);
    expect([made.reason, documentFiles('tmp'), phone.openHandles]).toEqual([
      'The file could not be written. Try again.',
      [],
      0,
    ]);
  }
});

test('a backup reports its progress, and Cancel leaves no file', async () => {
  const services = await startWith(fullDiary());
  const work = new AbortController();
  const seen = [];
  function onProgress({ stage, percent }) {
    if (stage === 'Copying photos') seen.push(percent);
    if (seen.length === 3) work.abort();
  }
  expect((await createBackup(services, { signal: work.signal, onProgress })).ok).toBe(false);
  expect([seen, documentFiles('tmp')]).toEqual([[0, 33, 66], []]);
});

test('a backup clears away the one before it, also on a phone whose clock was never set', async () => {
  const services = await startWith(smallDiary());
  valueOf(await createBackup(services));
  jest.setSystemTime(0);
  const { path } = valueOf(await createBackup(services));
  expect(documentFiles('tmp')).toEqual([path]);
});

test('a diary that a restore would refuse is not written as a backup', async () => {
  const services = await startWith({ diary: diaryOf([record({ tagIds: ['gone'] })]) });
  expect((await createBackup(services)).reason).toContain('the tag “gone” is used but does not exist');
  expect(documentFiles('tmp')).toEqual([]);
});
