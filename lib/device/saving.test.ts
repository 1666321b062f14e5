// The store's save and start-up, through the native disk as each phone has it.
import { freshDiary } from '@/lib/diary/settings';
import { openStore } from '@/lib/store/openStore';
import { documentFiles, phone, putDocument, readDocument, resetPhone } from '@/test/doubles/phone';
import { diaryOf, record, valueOf } from '@/test/support/diaries';
import { breakDiskAt, installDiary, settle, startServices } from '@/test/support/services';
import { disk } from './disk';

async function open() {
  const { store, whole } = openStore(disk, freshDiary('KRW'));
  const read = await whole;
  return { ...read, value: { ...read.value, store } };
}
const idsIn = (store) =>
  store
    .list()
    .map(({ id }) => id)
    .join();
const purchase = (id) => ({ record: record({ id, memo: '커피'.repeat(500) }) });

async function storeWithTwoSaves() {
  const { store } = valueOf(await open());
  await store.save(purchase('a'));
  await store.save(purchase('b'));
  return store;
}

test.each(['fault', 'stop'])('a %s at any step of a save loses nothing that was saved', async (how) => {
  let step = 0;
  for (; ; step++) {
    resetPhone();
    const store = await storeWithTwoSaves();
    const trap = breakDiskAt(step, how);
    const saved = await store.save(purchase('c'));
    trap.lift();
    if (!trap.hasSprung) break;

    expect([saved.ok, idsIn(store)]).toEqual([false, 'b,a']);
    if (how === 'fault') expect(documentFiles()).not.toContain('database.json.tmp');
    const reopened = valueOf(await open());
    expect(reopened.recovery).toBeUndefined();
    expect(how === 'stop' ? ['b,a', 'c,b,a'] : ['b,a']).toContain(idsIn(reopened.store));
    await reopened.store.save(purchase('d'));
    expect(idsIn(valueOf(await open()).store)).toMatch(/^d,(c,)?b,a$/);
  }
  expect(step).toBeGreaterThanOrEqual(10);
});

test('a full disk says so and leaves the previous file', async () => {
  const store = await storeWithTwoSaves();
  const before = readDocument('database.json');
  phone.room = 100;
  expect((await store.save(purchase('c'))).reason).toMatch(/^Not enough space/);
  expect(readDocument('database.json')).toBe(before);
  expect(documentFiles()).toEqual(['database.json', 'database.json.prev']);
});

test.each([
  ['empty', ''],
  ['cut inside a character', Buffer.from('{"schemaVersion":1,"name":"커').subarray(0, -1)],
  ['of another shape', '{"schemaVersion":1,"months":[]}'],
  ['holding a broken record', JSON.stringify(diaryOf([record({ amount: '12' })]))],
])('a file that is %s is set aside, and the copy before it opens', async (_, damaged) => {
  await storeWithTwoSaves();
  putDocument('database.json', damaged);
  const opened = valueOf(await open());
  await opened.store.save(purchase('c'));
  expect([opened.recovery, idsIn(opened.store)]).toEqual(['earlierCopy', 'c,a']);
  expect(readDocument('database.damaged-1.json')).toBe(damaged.toString());
  expect(valueOf(await open())).toMatchObject({ recovery: undefined, hasSetAside: true });
});

test('with no whole copy the diary is not taken for a fresh install, and no damaged file replaces another', async () => {
  putDocument('database.json', 'first');
  putDocument('database.json.prev', 'second');
  expect(valueOf(await open()).recovery).toBe('emptyDiary');
  await settle();
  expect(valueOf(await open()).recovery).toBe('emptyDiary');
  expect(documentFiles().map(readDocument)).toEqual(['first', 'second']);
});

test('a file of a newer version stops start-up and stays as it is', async () => {
  installDiary({ ...diaryOf([record()]), schemaVersion: 2 });
  const before = new Map(phone.files);
  expect((await open()).reason).toMatch(/newer version of Spendroll/);
  expect(phone.files).toEqual(before);
});

test('the device’s currency is stored at first launch, and does not follow the phone abroad', async () => {
  phone.locale.currencyCode = 'NOK';
  await startServices();
  await settle();
  phone.locale.currencyCode = 'VND';
  expect((await startServices()).store.diary().settings.defaultCurrency).toBe('NOK');
});
