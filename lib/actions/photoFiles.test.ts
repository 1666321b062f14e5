import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { success } from '@/lib/basics/result';
import { blankEntry } from '@/lib/diary/entry/values';
import { pathsOf } from '@/lib/diary/files';
import { deleteRecord } from '@/lib/diary/plans/instalments';
import { CACHE, documentFiles, phone, putDocument, readDocument } from '@/test/doubles/phone';
import { NOW } from '@/test/support/clock';
import { record, valueOf } from '@/test/support/diaries';
import { settle, startServices, takePhoto } from '@/test/support/services';
import { changeWithUndo } from './changes';
import { logAgain } from './entries';

let services;
beforeEach(async () => {
  services = await startServices();
});

const photoFiles = () => settle().then(() => documentFiles('photos/'));
const remove = async (id) =>
  valueOf(await changeWithUndo(services, (diary) => success(deleteRecord(diary, id))));

async function saveWithPhoto(id) {
  const { result, release } = await takePhoto(services);
  await services.store.save({ record: record({ id }), photo: result.value });
  release();
  return pathsOf(result.value).sort();
}

describe('importing', () => {
  test('stores a photo and a thumbnail with their facts, and leaves nothing in the cache', async () => {
    const photo = valueOf((await takePhoto(services)).result);
    expect(photo).toMatchObject({ source: 'camera', width: 1600, height: 1200, takenAt: NOW });
    for (const file of [photo, photo.thumbnail]) {
      const bytes = await services.device.disk.readBytes(file.filePath);
      const sha256 = createHash('sha256').update(bytes).digest('hex');
      expect(file).toMatchObject({ size: bytes.length, crc32: crc32(bytes), sha256 });
    }
    expect([...phone.files.keys()].filter((uri) => uri.startsWith(CACHE))).toEqual([]);
  });

  test.each([
    ['cannot be decoded', { content: 'not an image' }, 50e9, /could not be read/],
    ['is over 100 MB', { fileSize: 100_000_001 }, 50e9, /at most 100 MB/],
    ['meets a full disk', {}, 1000, /^Not enough space/],
  ])('an image that %s is refused, and leaves no file', async (_, pick, room, reason) => {
    phone.room = room;
    const { result, release } = await takePhoto(services, pick);
    release();
    expect(result.reason).toMatch(reason);
    expect(await photoFiles()).toEqual([]);
  });

  test('keeps the transparency of an own image', async () => {
    const { result } = await takePhoto(services, { mimeType: 'image/png' }, 'custom');
    expect(result.value.filePath).toMatch(/\.png$/);
  });
});

describe('a photo’s files', () => {
  test('outlive the records that a template took them from, and go after the last', async () => {
    const paths = await saveWithPhoto('first');
    await services.store.save({ record: record({ id: 'second' }) });
    valueOf(await logAgain(services, services.store.templates(NOW)[0], 'third')).letGo();

    for (const id of ['first', 'second']) (await remove(id)).letGo();
    expect(await photoFiles()).toEqual(paths);
    (await remove('third')).letGo();
    expect(await photoFiles()).toEqual([]);
  });

  test('stay while Undo is offered, and after it is used', async () => {
    const paths = await saveWithPhoto('a');
    const undo = await remove('a');
    await services.files.sweep();
    await undo.takeBack();
    undo.letGo();
    expect(await photoFiles()).toEqual(paths);
    expect(pathsOf(services.store.get('a').photo).sort()).toEqual(paths);
  });

  test('are deleted only once the previous diary file has stopped naming them', async () => {
    await saveWithPhoto('a');
    const namedAtDeletion = [];
    phone.beforeDiskStep = (step, uri) => {
      if (step === 'delete' && uri.includes('/photos/'))
        namedAtDeletion.push(readDocument('database.json.prev').includes('photos/'));
    };
    (await remove('a')).letGo();
    await settle();
    expect(namedAtDeletion).toEqual([false, false]);
  });

  test('stay with a draft through a restart, and go when it is discarded', async () => {
    const { result, release } = await takePhoto(services);
    await services.drafts.keep({ values: { ...blankEntry('draft', 'KRW', NOW), photo: result.value } });
    release();
    const restarted = await startServices();
    await restarted.files.sweep();
    expect(await photoFiles()).toHaveLength(2);
    await restarted.drafts.discard('draft');
    expect(await photoFiles()).toEqual([]);
  });

  test('are swept when nothing names them, unless a damaged diary lies set aside', async () => {
    putDocument('photos/stray.jpg', 'x');
    await services.files.sweep();
    expect(await photoFiles()).toEqual([]);

    putDocument('photos/stray.jpg', 'x');
    putDocument('database.json', 'damaged');
    await (await startServices()).files.sweep();
    expect(await photoFiles()).toEqual(['photos/stray.jpg']);
  });
});

test('a draft that was saved just before the app stopped is not offered again', async () => {
  await services.drafts.keep({ values: { ...blankEntry('a', 'KRW', NOW), name: 'Latte' } });
  await services.store.save({ record: record({ id: 'a' }) });
  expect((await startServices()).drafts.all()).toEqual([]);
});
