import * as v from 'valibot';
import { MAX_AMOUNT } from '@/lib/basics/money';
import { TAG_GROUPS } from '@/lib/diary/defaultTags';
import { PHOTO_FOLDER, STICKER_FOLDER } from '@/lib/diary/files';
import { LIMITS } from '@/lib/diary/limits';
import { SCHEMA_VERSION } from '@/lib/diary/shape';
import { amount, currency, id, imagePathIn, month, sha256, stamp, textUpTo, utcTime, whole } from './fields';

const tagIds = v.array(id);
const dayOfMonth = whole(1, 31);
const splitShare = v.optional(amount);
const finite = v.pipe(v.number(), v.finite());
const fraction = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const fileFacts = { size: whole(0, LIMITS.imageBytes), crc32: whole(0, 0xffffffff), sha256 };
const photoFile = { filePath: imagePathIn(PHOTO_FOLDER), ...fileFacts };
const pixels = { width: whole(1), height: whole(1) };

const record = v.strictObject({
  id,
  amount,
  currency,
  name: v.optional(textUpTo(LIMITS.nameLength)),
  occurredAt: stamp,
  photoId: v.optional(id),
  memo: v.optional(textUpTo(LIMITS.memoLength)),
  kind: v.picklist(['normal', 'instalment', 'recurringInstance']),
  parentId: v.optional(id),
  splitShare,
  reimbursed: whole(0, MAX_AMOUNT),
  rating: v.picklist(['none', 'satisfied', 'regretted']),
  tagIds,
  createdAt: utcTime,
  updatedAt: utcTime,
});

const placement = v.strictObject({
  id,
  photoId: id,
  stickerId: id,
  x: fraction,
  y: fraction,
  scale: v.pipe(finite, v.gtValue(0)),
  rotation: finite,
  z: v.pipe(v.number(), v.integer()),
});

const photo = v.strictObject({
  id,
  ...photoFile,
  ...pixels,
  source: v.picklist(['camera', 'library', 'custom']),
  takenAt: v.optional(stamp),
  assetId: v.optional(v.string()),
  thumbnail: v.strictObject(photoFile),
  placements: v.optional(v.array(placement)),
});

const tag = v.strictObject({
  id,
  group: v.picklist(TAG_GROUPS),
  name: v.pipe(textUpTo(LIMITS.tagNameLength), v.nonEmpty(), v.excludes(';')),
  isDefault: v.boolean(),
  hidden: v.boolean(),
  order: whole(0),
});

const stickerPack = v.strictObject({ id, name: textUpTo(LIMITS.packNameLength), createdAt: utcTime });
const sticker = v.strictObject({
  id,
  packId: id,
  filePath: imagePathIn(STICKER_FOLDER),
  ...fileFacts,
  ...pixels,
});

const instalment = v.strictObject({
  id,
  total: amount,
  currency,
  months: whole(2, 36),
  startMonth: month,
  dayOfMonth,
  splitShare,
});

const recurring = v.strictObject({
  id,
  name: textUpTo(LIMITS.nameLength),
  amount,
  currency,
  dayOfMonth,
  tagIds,
  active: v.boolean(),
  lastGenerated: month,
  splitShare,
  sourceRecordId: v.optional(id),
});

const balance = v.strictObject({
  means: v.picklist(['cash', 'bank', 'easypay']),
  amount: whole(-MAX_AMOUNT, MAX_AMOUNT),
  currency,
  updatedAt: utcTime,
});

export const pageSchema = v.strictObject({
  month,
  records: v.pipe(v.array(record), v.nonEmpty('is empty')),
  photos: v.array(photo),
});

/** All but the months' pages, which are checked one at a time. */
export const headSchema = v.strictObject({
  schemaVersion: v.pipe(v.number(), v.value(SCHEMA_VERSION)),
  settings: v.strictObject({
    defaultCurrency: currency,
    cardStatementDay: whole(1, 28),
    holdHintSeen: v.boolean(),
  }),
  tags: v.array(tag),
  stickerPacks: v.array(stickerPack),
  stickers: v.array(sticker),
  instalments: v.array(instalment),
  recurring: v.array(recurring),
  balances: v.array(balance),
  months: v.array(v.unknown()),
});
