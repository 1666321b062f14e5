import { success } from '@/lib/basics/result';
import { deletePack } from '@/lib/diary/stickers';
import { CACHE, documentFiles, phone } from '@/test/doubles/phone';
import { diaryOf, valueOf } from '@/test/support/diaries';
import { installDiary, settle, startServices, storedDiary } from '@/test/support/services';
import { PACKS } from '@/test/support/stickers';
import { changeDiary } from './changes';
import { importStickers } from './importStickers';

const UNREADABLE = { content: 'not an image' };

let services;
beforeEach(async () => {
  installDiary(diaryOf([], { stickerPacks: PACKS.stickerPacks }));
  services = await startServices();
});

async function add(picks, onImage) {
  phone.picks.push(picks);
  const images = valueOf(await services.device.picker.chooseImages({ multiple: true }));
  const result = await importStickers(services, 'shapes', images, onImage);
  await settle();
  return result;
}

const removePack = () => changeDiary(services, (diary) => success(deletePack(diary, 'shapes')));

function expectStored(count) {
  const paths = storedDiary().stickers.map(({ filePath }) => filePath);
  expect(paths).toHaveLength(count);
  expect(documentFiles('stickers/')).toEqual(paths.sort());
  expect([...phone.files.keys()].filter((uri) => uri.startsWith(CACHE))).toEqual([]);
}

test('several images become PNG stickers in one write, shrunk but never enlarged', async () => {
  const onWrite = jest.fn();
  services.store.subscribe(onWrite);
  valueOf(await add([{}, { width: 64, height: 32 }]));
  expect(storedDiary().stickers).toMatchObject([
    { packId: 'shapes', width: 512, height: 384, filePath: expect.stringMatching(/^stickers\/.+\.png$/) },
    { width: 64, height: 32 },
  ]);
  expect(onWrite).toHaveBeenCalledTimes(1);
  expectStored(2);
});

test('images that are refused do not lose the others', async () => {
  const { reason } = await add([{}, UNREADABLE, { fileSize: 100_000_001 }, UNREADABLE, {}]);
  expect(reason).toMatch(
    /^Added 2 of 5 images\. Image 2: That image could not be read\..* Image 3: .* 100 MB\.$/,
  );
  expectStored(2);
  expect((await add([UNREADABLE])).reason).toMatch(/^That image could not be read/);
});

test('a sweep during the import spares the files that the diary does not name yet', async () => {
  valueOf(await add([{}, {}, {}], () => services.files.sweep()));
  expectStored(3);
});

test('a failed write leaves no file', async () => {
  phone.beforeDiskStep = (_, uri) => {
    if (uri.endsWith('database.json.tmp')) throw new Error('I/O error');
  };
  expect((await add([{}, {}])).reason).toMatch(/could not be saved/);
  expectStored(0);
});

test('so does a pack that is deleted meanwhile', async () => {
  expect((await add([{}, {}], removePack)).reason).toMatch(/pack has been deleted/);
  expectStored(0);
});

test('a deleted pack’s files go with it', async () => {
  await add([{}, {}]);
  await removePack();
  await settle();
  expectStored(0);
});
