// What version 1.0.0 stored and backed up. Every later release must pass this file and its samples unchanged.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { imagesOf } from '@/lib/archive/images';
import { checkEntry } from '@/lib/diary/entry/check';
import { myAmount } from '@/lib/diary/records';
import { tagsIn } from '@/lib/diary/tags';
import { recordMark } from '@/lib/views/recordMark';
import { tagNames } from '@/lib/views/titles';
import { putDocument } from '@/test/doubles/phone';
import { documentBytes, restore } from '@/test/support/backups';
import { EN_US, valueOf } from '@/test/support/diaries';
import { startServices } from '@/test/support/services';
import { sha256 } from '@/test/support/zips';

const sample = (...names) => join(__dirname, 'format-1', ...names);

const RECORDS = [
  '2027-04-20T09:00:00+09:00 Laptop 248333 of 248333 KRW [shopping,treat for myself,credit card] 6/6',
  '2027-02-28T12:00:00+09:00 Sofa 16666 of 33333 KRW [home,with a partner] 3/3',
  '2027-02-20T09:00:00+09:00 Laptop 248333 of 248333 KRW [shopping,treat for myself,credit card] 4/6',
  '2027-01-31T12:00:00+09:00 Sofa 16666 of 33333 KRW [home,with a partner] 2/3',
  '2027-01-20T09:00:00+09:00 Laptop 248333 of 248333 KRW [shopping,treat for myself,credit card] 3/6',
  '2027-01-06T12:00:00+09:00 Latte 4800 of 4800 KRW [커피,alone,easy-pay] camera',
  '2027-01-05T12:00:00+09:00 Latte 4500 of 4500 KRW [커피,alone,easy-pay] camera satisfied',
  '2027-01-04T12:00:00+09:00 Phone 33000 of 33000 KRW [subscriptions] Monthly',
  '2027-01-03T00:00:00+09:00 Music 4000 of 16000 KRW [subscriptions,with family,credit card] Monthly',
  '2027-01-02T12:00:00+09:00 Phở 15000 of 60000 KRW [meal,drinks,with friends,credit card] library regretted καφές 커피 phở\n"second line"',
  '2026-12-31T20:30:00+01:00 4550 of 4550 NOK [taxi,Trip,cash] custom',
  '2026-12-31T12:00:00+09:00 Sofa 16668 of 33334 KRW [home,with a partner] 1/3',
  '2026-12-30T09:15:00-06:00 Stamps 1250 of 1250 KWD []',
  '2026-12-25T00:00:00+09:00 Rent 500000 of 500000 KRW [home,automatic transfer] Monthly',
  '2026-12-20T09:00:00+09:00 Laptop 248333 of 248333 KRW [shopping,treat for myself,credit card] 2/6',
  '2026-12-15T12:00:00+09:00 Gym 30000 of 30000 KRW [health] Monthly',
  '2026-12-03T00:00:00+09:00 Music 4000 of 16000 KRW [subscriptions,with family,credit card] Monthly',
  '2026-11-25T09:00:00+09:00 Rent 500000 of 500000 KRW [home,automatic transfer] Monthly',
  '2026-11-20T09:00:00+09:00 Laptop 248335 of 248335 KRW [shopping,treat for myself,credit card] 1/6',
  '2026-11-03T09:00:00+09:00 Music 4000 of 16000 KRW [subscriptions,with family,credit card] Monthly',
];

function lineOf(diary, { record, photo }) {
  const { occurredAt, name, amount, currency, tagIds, rating, memo } = record;
  const figures = `${myAmount(record)} of ${amount} ${currency} [${tagNames(diary.tags, tagIds)}]`;
  const extras = [recordMark(diary, record), photo?.source, rating !== 'none' && rating, memo];
  return [occurredAt, name, figures, ...extras].filter(Boolean).join(' ');
}

function expectWhole({ store }) {
  const diary = store.diary();
  const purchases = store.list().map(({ id }) => store.get(id));
  expect(purchases.map((purchase) => lineOf(diary, purchase))).toEqual(RECORDS);
  expect(diary).toMatchObject({
    settings: { defaultCurrency: 'KRW', cardStatementDay: 28, holdHintSeen: true },
    stickerPacks: [{ id: diary.stickers[0].packId, name: 'Shapes' }],
    instalments: [
      { total: 1_241_667, months: 6, startMonth: '2026-11' },
      { total: 100_000, splitShare: 50_000, months: 3, dayOfMonth: 31 },
    ],
    recurring: [
      { name: 'Rent', amount: 500_000, dayOfMonth: 25, active: true, lastGenerated: '2026-12' },
      { name: 'Music', splitShare: 4000, active: false, lastGenerated: '2027-01' },
      { name: 'Phone', sourceRecordId: store.list('2027-01-04')[0].id },
    ],
    balances: [85_000, 2_640_000, 120_000, -12_050].map((amount) => ({ amount })),
  });
  expect(tagsIn(diary.tags, 'purpose')[0]).toMatchObject({ id: 'cafe', name: '커피' });
  expect(diary.tags.filter(({ hidden }) => hidden)).toMatchObject([{ id: 'taxi' }]);
  expect(purchases.flatMap(({ photo }) => photo?.placements ?? [])).toMatchObject([
    { stickerId: diary.stickers[0].id, x: 0.7, y: 0.25, scale: 1.5, rotation: 12.5 },
  ]);
  const isIntact = (image) => sha256(documentBytes(image.filePath)) === image.sha256;
  expect([...imagesOf(diary).values()].filter(isIntact)).toHaveLength(7);
}

test('a diary stored in format 1 opens whole, with its drafts', async () => {
  for (const path of readdirSync(sample('documents'), { recursive: true })) {
    const file = sample('documents', path);
    if (statSync(file).isFile()) putDocument(path.replaceAll('\\', '/'), readFileSync(file));
  }
  const services = await startServices();
  await services.files.sweep();
  expectWhole(services);

  const drafts = services.drafts.all().map(({ values }) => valueOf(checkEntry(values, EN_US)));
  expect(drafts).toMatchObject([{ fields: { name: 'Buns', amount: 3000 } }, { fields: { name: 'Latte', amount: 4800 } }]);
  expect(sha256(documentBytes(drafts[0].photo.filePath))).toBe(drafts[0].photo.sha256);
});

test('a backup in format 1 restores whole', async () => {
  const services = await startServices();
  valueOf(await restore(services, readFileSync(sample('backup.zip'))));
  expectWhole(services);
});
