import type { Month, Stamp } from '@/lib/basics/time';

export const SCHEMA_VERSION = 1;

export type Rating = 'none' | 'satisfied' | 'regretted';

export type DiaryRecord = {
  id: string;
  /** Minor units. */
  amount: number;
  currency: string;
  name?: string;
  occurredAt: Stamp;
  photoId?: string;
  memo?: string;
  kind: 'normal' | 'instalment' | 'recurringInstance';
  /** The Instalment or the Recurring item that made this record. An instance outlives a deleted item. */
  parentId?: string;
  splitShare?: number;
  reimbursed: number;
  rating: Rating;
  tagIds: readonly string[];
  /** UTC with milliseconds, as every `createdAt` and `updatedAt` is, so that they order as text. */
  createdAt: string;
  updatedAt: string;
};

/** A file in the app's own folders. Its bytes never change. */
export type StoredFile = {
  /** Relative, since the phone may move the app's folder. */
  filePath: string;
  size: number;
  /** Unsigned. */
  crc32: number;
  /** Lower-case hex. */
  sha256: string;
};

export type StickerPlacement = {
  id: string;
  photoId: string;
  stickerId: string;
  /** The sticker's centre, from 0 to 1 across the whole photo. */
  x: number;
  y: number;
  scale: number;
  /** Degrees, clockwise. */
  rotation: number;
  z: number;
};

export type PhotoSource = 'camera' | 'library' | 'custom';

/** Belongs to one record. Several Photos may name the same files. */
export type Photo = StoredFile & {
  id: string;
  source: PhotoSource;
  takenAt?: Stamp;
  /** The library photo that it was made from, so that the Day Photo Picker can tick it. */
  assetId?: string;
  width: number;
  height: number;
  /** The whole photo, uncropped, at a size for rows and grids. */
  thumbnail: StoredFile;
  placements?: readonly StickerPlacement[];
};

export type StickerPack = { id: string; name: string; createdAt: string };
export type Sticker = StoredFile & { id: string; packId: string; width: number; height: number };

export type TagGroup = 'purpose' | 'context' | 'means';
export type Tag = {
  id: string;
  group: TagGroup;
  name: string;
  isDefault: boolean;
  hidden: boolean;
  order: number;
};

/** The parent of a plan's payments. It is no record, so it is in no total. */
export type Instalment = {
  id: string;
  /** The sum of the payments that exist. */
  total: number;
  currency: string;
  /** A deleted payment leaves its month empty, so there may be fewer payments than months. */
  months: number;
  startMonth: Month;
  /** Kept here because a short month clamps the day on a payment. */
  dayOfMonth: number;
  splitShare?: number;
};

export type Recurring = {
  id: string;
  /** Empty when it was made from a nameless record. */
  name: string;
  amount: number;
  currency: string;
  dayOfMonth: number;
  tagIds: readonly string[];
  active: boolean;
  lastGenerated: Month;
  splitShare?: number;
  /** The record that the item was created from. Cleared by an item edit, deactivation or generation. */
  sourceRecordId?: string;
};

/** One for each means and currency, at most. */
export type Balance = {
  means: 'cash' | 'bank' | 'easypay';
  /** May be zero, and the bank's may be negative. */
  amount: number;
  currency: string;
  updatedAt: string;
};

export type Settings = { defaultCurrency: string; cardStatementDay: number; holdHintSeen: boolean };

/** One month's records, newest first, with their photos. Never empty. */
export type MonthPage = { month: Month; records: readonly DiaryRecord[]; photos: readonly Photo[] };

/** The whole document. It is immutable: a change shares every part that it leaves alone. */
export type Diary = {
  schemaVersion: number;
  settings: Settings;
  tags: readonly Tag[];
  stickerPacks: readonly StickerPack[];
  stickers: readonly Sticker[];
  instalments: readonly Instalment[];
  recurring: readonly Recurring[];
  balances: readonly Balance[];
  /** Newest first. */
  months: readonly MonthPage[];
};

/** A record together with its photo. */
export type Purchase = { record: DiaryRecord; photo?: Photo };

/** Something bought before, ready to be bought again. Derived, never stored. */
export type Template = {
  key: string;
  count: number;
  last: DiaryRecord;
  /** The record that an entry copies: the last one, unless the user started from another. */
  original: DiaryRecord;
  photo?: Photo;
};
