import { device } from '@/lib/device';
import { diaryChunks } from '@/lib/diary/diaryBytes';
import { countRecords } from '@/lib/diary/records';
import { documentFiles, putDocument, readDocument } from '@/test/doubles/phone';
import { diaryOf, longDiary, photo, record, valueOf } from '@/test/support/diaries';
import { installDiary, settle, storedDiary } from '@/test/support/services';
import { openServices } from './openServices';

/** Opens the diary, and starts `act` when only its first part has been read. */
async function openWhile(act) {
  let acting;
  const opened = await openServices(device, async (services) => {
    acting ??= act(services);
    await settle();
  });
  return { opened, outcome: await acting };
}

test('a long diary comes newest first, and is whole in the end', async () => {
  const diary = longDiary();
  installDiary(diary);
  const { opened, outcome: first } = await openWhile(({ store }) => store.diary());
  expect(first.months.length).toBeLessThan(diary.months.length);
  expect(first.months[0]).toEqual(diary.months[0]);
  expect(valueOf(opened).services.store.diary()).toEqual(diary);
});

test('a save made before the older months are read keeps them all', async () => {
  const diary = longDiary();
  installDiary(diary);
  const { outcome } = await openWhile(({ store }) => store.save({ record: record() }));
  expect([outcome.ok, countRecords(storedDiary())]).toEqual([true, countRecords(diary) + 1]);
});

test('a sweep started then keeps their photos', async () => {
  installDiary(longDiary([record({ at: '2020-01-01', photo: photo('old') })]));
  for (const name of ['old', 'unused']) putDocument(`photos/${name}.jpg`, 'pixels');
  await openWhile(({ files }) => files.sweep());
  expect(documentFiles('photos')).toEqual(['photos/old.jpg']);
});

test('damage in the last part sets the file aside, and a waiting save goes to the copy before it', async () => {
  const cut = Buffer.concat(diaryChunks(longDiary())).subarray(0, -100);
  putDocument('database.json', cut);
  putDocument('database.json.prev', JSON.stringify(diaryOf([record()])));
  const { opened } = await openWhile(({ store }) => store.save({ record: record() }));
  expect([valueOf(opened).recovery, countRecords(storedDiary())]).toEqual(['earlierCopy', 2]);
  expect(Buffer.byteLength(readDocument('database.damaged-1.json'))).toBe(cut.length);
});

test('a long file with other line breaks is not taken for damaged', async () => {
  const diary = longDiary();
  putDocument('database.json', String(Buffer.concat(diaryChunks(diary))).replaceAll(',"memo"', ',\n"memo"'));
  const { services, recovery } = valueOf(await openServices(device));
  expect([recovery, services.store.diary()]).toEqual([undefined, diary]);
});
