import { failure, success } from '@/lib/basics/result';
import { disk } from '@/lib/device/disk';
import { LIMITS } from '@/lib/diary/limits';
import { freshDiary } from '@/lib/diary/settings';
import { openStore } from '@/lib/store/openStore';
import { openStore as openMemoryStore } from '@/test/doubles/memoryStore';
import { NOW } from '@/test/support/clock';
import { diaryOf, photo, record, valueOf } from '@/test/support/diaries';

describe.each([
  ['over database.json', openStore],
  ['in memory', openMemoryStore],
])('the RecordStore %s', (_, open) => {
  async function opened() {
    const opening = open(disk, freshDiary('KRW'));
    valueOf(await opening.whole);
    return opening.store;
  }
  const ids = (records) => records.map(({ id }) => id);
  let store;
  beforeEach(async () => {
    store = await opened();
  });

  test('gives back what was saved, also when opened again', async () => {
    const picture = photo();
    const purchase = { record: record({ id: 'a', photoId: picture.id }), photo: picture };
    await store.save(purchase);
    expect(store.get('a')).toEqual(purchase);
    expect((await opened()).get('a')).toEqual(purchase);
  });

  test('saves over the record of the same id, and deletes it', async () => {
    await store.save({ record: record({ id: 'a' }), photo: photo() });
    await store.save({ record: record({ id: 'a', at: '2026-12-01' }) });
    expect(store.diary().months).toMatchObject([{ month: '2026-12', photos: [] }]);
    await store.delete('a');
    expect([store.get('a'), store.list()]).toEqual([undefined, []]);
  });

  test('lists and totals by local day and month', async () => {
    await store.save({ record: record({ id: 'january', at: '2026-01-30', amount: 1000 }) });
    await store.save({ record: record({ id: 'midnight', at: '2026-11-01 00:00', amount: 500 }) });
    expect(ids(store.list())).toEqual(['midnight', 'january']);
    expect(ids(store.list('2026-11-01'))).toEqual(['midnight']);
    const totals = ['2026-01', '2026-10', '2026-11'].map((month) => store.totals(month)[0]?.amount ?? 0);
    expect(totals).toEqual([1000, 0, 500]);
  });

  test('loses none of many saves made at once, and derives their template', async () => {
    await Promise.all(Array.from({ length: 20 }, () => store.save({ record: record({ name: 'Latte' }) })));
    expect((await opened()).templates(NOW)).toMatchObject([{ count: 20, last: { name: 'Latte' } }]);
  });

  test('changes nothing, and tells no one, when a change is refused', async () => {
    await store.save({ record: record() });
    const [before, listener] = [store.diary(), jest.fn()];
    store.subscribe(listener);
    expect(await store.change(() => failure('No'))).toEqual({ ok: false, reason: 'No' });
    expect(store.diary()).toBe(before);
    expect(listener).not.toHaveBeenCalled();
  });

  test('keeps a save waiting while the whole diary is replaced', async () => {
    const slowly = () =>
      new Promise((resolve) =>
        setTimeout(resolve, 5, success(diaryOf([record({ id: 'restored', at: '2026-01-01' })]))),
      );
    await Promise.all([store.replaceAll(slowly), store.save({ record: record({ id: 'later' }) })]);
    expect(ids(store.list())).toEqual(['later', 'restored']);
  });

  test('refuses the 200,001st record', async () => {
    const months = [{ month: '2027-01', records: Array(LIMITS.records + 1).fill(record()), photos: [] }];
    const refused = await store.change((diary) => success({ ...diary, months }));
    expect(refused.reason).toBe('A diary can hold at most 200,000 records.');
  });
});
