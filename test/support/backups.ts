import { crc32 } from 'node:zlib';
import { createBackup, offerRestore } from '@/lib/actions/archive';
import { imagesOf } from '@/lib/archive/images';
import { defaultTags } from '@/lib/diary/defaultTags';
import { phone, resetPhone } from '@/test/doubles/phone';
import { diaryOf, photo, record, valueOf } from './diaries';
import { installDiary, settle, startServices } from './services';
import { sha256 } from './zips';

export const documentBytes = (path) => Buffer.from(phone.files.get(`${phone.documents}/${path}`) ?? 'absent');

/** Notes a file in `files`, and gives what the diary stores about it. */
export function storedFile(files, filePath, content = `pixels of ${filePath}`) {
  const bytes = Buffer.from(content);
  files.set(filePath, bytes);
  return { filePath, size: bytes.length, crc32: crc32(bytes), sha256: sha256(bytes) };
}

export function storedPhoto(files, name, content) {
  const thumbnail = storedFile(files, `photos/${name}-small.jpg`);
  return photo(name, { ...storedFile(files, `photos/${name}.jpg`, content), thumbnail });
}

/** One record with one photo. */
export function smallDiary(name = 'old', content) {
  const files = new Map();
  return { files, diary: diaryOf([record({ name, photo: storedPhoto(files, name, content) })]) };
}

/** A diary with some of everything, in few bytes. Its newest record has the photo with the sticker. */
export function fullDiary() {
  const files = new Map();
  const createdAt = '2026-12-01T00:00:00.000Z';
  const latte = storedPhoto(files, 'latte');
  const placement = {
    id: 'spot',
    photoId: latte.id,
    stickerId: 'star',
    x: 0.3,
    y: 1,
    scale: 1.5,
    rotation: -12.5,
    z: 0,
  };
  const records = [
    record({ name: 'Latte', memo: 'καφές 커피 phở', photo: { ...latte, placements: [placement] } }),
    record({
      at: '2027-01-05',
      tagIds: [],
      splitShare: 2000,
      reimbursed: 500,
      photo: { ...latte, id: 'again' },
    }),
    record({ at: '2026-12-31', kind: 'instalment', parentId: 'plan', rating: 'regretted' }),
    record({ at: '2026-11-25', kind: 'recurringInstance', parentId: 'deleted-item', currency: 'NOK' }),
  ];
  const diary = diaryOf(records, {
    settings: { defaultCurrency: 'NOK', cardStatementDay: 14, holdHintSeen: true },
    tags: [
      ...defaultTags().map((tag) => ({ ...tag, hidden: tag.id === 'taxi' })),
      { id: 'trip', group: 'context', name: 'Trip', isDefault: false, hidden: false, order: 9 },
    ],
    stickerPacks: [{ id: 'pack', name: 'Shapes', createdAt }],
    stickers: [
      { id: 'star', packId: 'pack', width: 64, height: 64, ...storedFile(files, 'stickers/star.png') },
    ],
    instalments: [
      { id: 'plan', total: 4500, currency: 'KRW', months: 3, startMonth: '2026-12', dayOfMonth: 31 },
    ],
    recurring: [
      {
        id: 'rent',
        name: '',
        amount: 900,
        currency: 'NOK',
        dayOfMonth: 25,
        tagIds: ['trip'],
        active: true,
        lastGenerated: '2026-12',
      },
    ],
    balances: [
      { means: 'bank', amount: -5000, currency: 'NOK', updatedAt: createdAt },
      { means: 'cash', amount: 0, currency: 'NOK', updatedAt: createdAt },
    ],
  });
  return { diary, files };
}

/** Starts the app, without its screens, on a new phone that holds this diary and its files. */
export async function startWith({ diary, files } = {}) {
  resetPhone();
  if (diary) installDiary(diary, files);
  const services = await startServices();
  await services.store.change((current) => ({ ok: true, value: current }));
  return services;
}

/** The bytes of a backup, made on a phone that is then thrown away. */
export async function backupOf(contents) {
  const { path } = valueOf(await createBackup(await startWith(contents)));
  const zip = documentBytes(path);
  resetPhone();
  return zip;
}

export async function offer(services, content) {
  phone.documentPicks.push({ name: 'backup.zip', content });
  return offerRestore(services, await services.device.fileExchange.choose());
}

/** Chooses the file and answers Replace. */
export async function restore(services, content, watch) {
  const offered = await offer(services, content);
  const restored = offered.ok ? await offered.value.accept(watch) : offered;
  await settle();
  return restored;
}

/** A diary with the bytes of each image that it names: those on the phone, unless `files` is given. */
export function wholeOf({ diary, files }) {
  const images = [...imagesOf(diary).keys()].map((path) =>
    (files?.get(path) ?? documentBytes(path)).toString('hex'),
  );
  return JSON.parse(JSON.stringify({ diary, images }));
}

export const wholeOnPhone = ({ store }) => wholeOf({ diary: store.diary() });
