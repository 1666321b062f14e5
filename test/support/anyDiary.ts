import * as fc from 'fast-check';
import { MAX_AMOUNT } from '@/lib/basics/money';
import { clampedDay, shiftMonth } from '@/lib/basics/time';
import { defaultTags, TAG_GROUPS } from '@/lib/diary/defaultTags';
import { withInstalment } from '@/lib/diary/plans/instalments';
import { storedFile } from './backups';
import { diaryOf, photo, record } from './diaries';

const some = (arbitrary, maxLength) => fc.array(arbitrary, { maxLength });
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 3 });
const between = (min, max) => fc.integer({ min, max });
const text = (maxLength) => fc.string({ unit: 'binary', maxLength });
const fraction = between(0, 1000).map((thousandths) => thousandths / 1000);

const amount = between(1, MAX_AMOUNT);
const currency = fc.constantFrom('KRW', 'VND', 'NOK', 'MXN', 'LYD', 'BGN');
const instant = fc.date({ min: new Date('1900-01-01'), max: new Date('2203-01-01'), noInvalidDate: true });
const utcTime = instant.map((date) => date.toISOString());
const month = utcTime.map((time) => time.slice(0, 7));
const stamp = fc
  .tuple(utcTime, fc.constantFrom('+09:00', '-06:00', '+05:45'))
  .map(([time, offset]) => time.slice(0, 19) + offset);
const tagIds = fc.shuffledSubarray(['cafe', 'meal', 'alone', 'credit', 'own']);

// A zip's own signatures inside a file are what cuts it short in a streaming reader.
const piece = fc.oneof(
  fc.uint8Array(),
  fc.constantFrom('PK\x03\x04', 'PK\x07\x08', 'PK\x01\x02', 'PK\x05\x06'),
);
const content = some(piece, 6).map((pieces) => Buffer.concat(pieces.map((bytes) => Buffer.from(bytes))));

const placement = fc.record({
  x: fraction,
  y: fraction,
  scale: fc.double({ min: 0.1, max: 9, noNaN: true }),
  rotation: between(-720, 720),
});
const anyPhoto = fc.record({
  file: between(0, 2),
  takenAt: maybe(stamp),
  assetId: maybe(text(30)),
  placements: maybe(some(placement, 3)),
});
const anyRecord = fc.record({
  amount,
  currency,
  name: maybe(text(100)),
  memo: maybe(text(2000)),
  occurredAt: stamp,
  kind: fc.constantFrom('normal', 'recurringInstance'),
  rating: fc.constantFrom('none', 'satisfied', 'regretted'),
  tagIds,
  shared: maybe(fraction),
  paidBack: fraction,
  picture: maybe(anyPhoto),
});

function assemble({ contents, records, plan, recurring, balance, ownGroup, hidden, createdAt, settings }) {
  const files = new Map();
  function photoFrom({ file, placements, ...fields }, id) {
    const path = (suffix) => `photos/${file}${suffix}.${file === 0 ? 'png' : 'jpg'}`;
    return photo(id, {
      id,
      ...fields,
      ...storedFile(files, path(''), contents[file]),
      thumbnail: storedFile(files, path('-small')),
      placements: placements?.map((spot, z) => ({
        id: `${id}-${z}`,
        photoId: id,
        stickerId: 'star',
        z,
        ...spot,
      })),
    });
  }
  const made = records.map(({ shared, paidBack, picture, ...fields }, index) => {
    const splitShare = shared ? Math.ceil(fields.amount * shared) : undefined;
    return record({
      ...fields,
      parentId: fields.kind === 'normal' ? undefined : 'item-0',
      splitShare,
      reimbursed: Math.floor((splitShare ?? fields.amount) * paidBack),
      photo: picture && photoFrom(picture, `photo-${index}`),
    });
  });
  const { kept, each, ...terms } = plan;
  const payments = kept
    .filter((index) => index < plan.months)
    .map((index) => clampedDay(shiftMonth(plan.startMonth, index), plan.dayOfMonth))
    .map((at) => record({ at, amount: each, currency: plan.currency, kind: 'instalment', parentId: 'plan' }));
  const own = { id: 'own', group: ownGroup, name: '여행 🧳', isDefault: false, order: 20 };
  const diary = diaryOf([...made, ...payments], {
    settings,
    tags: [...defaultTags(), own].map((tag) => ({ ...tag, hidden: hidden.includes(tag.id) })),
    stickerPacks: [{ id: 'pack', name: 'Shapes', createdAt }],
    stickers: [
      {
        id: 'star',
        packId: 'pack',
        width: 1,
        height: 9,
        ...storedFile(files, 'stickers/star.png', contents[3]),
      },
    ],
    recurring: recurring.map((item, index) => ({ id: `item-${index}`, ...item })),
    balances: balance ? [{ means: 'bank', updatedAt: createdAt, ...balance }] : [],
  });
  return { diary: withInstalment(diary, { id: 'plan', ...terms }, payments), files };
}

/** Any diary that the app could hold, with its files. */
export const anyDiary = fc
  .record({
    contents: fc.tuple(content, content, content, content),
    records: some(anyRecord, 12),
    plan: fc.record({
      each: between(1, 10 ** 10),
      kept: fc.uniqueArray(between(0, 35)),
      currency,
      months: between(2, 36),
      startMonth: month,
      dayOfMonth: between(1, 31),
    }),
    recurring: some(
      fc.record({
        name: text(100),
        amount,
        currency,
        dayOfMonth: between(1, 31),
        tagIds,
        active: fc.boolean(),
        lastGenerated: month,
        sourceRecordId: maybe(fc.uuid()),
      }),
      2,
    ),
    balance: maybe(fc.record({ amount: between(-MAX_AMOUNT, MAX_AMOUNT), currency })),
    ownGroup: fc.constantFrom(...TAG_GROUPS),
    hidden: tagIds,
    createdAt: utcTime,
    settings: fc.record({
      defaultCurrency: currency,
      cardStatementDay: between(1, 28),
      holdHintSeen: fc.boolean(),
    }),
  })
  .map(assemble);
