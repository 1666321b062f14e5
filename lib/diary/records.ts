import { byId } from '@/lib/basics/cached';
import { compareText } from '@/lib/basics/text';
import { compareInstants, monthOf, type Month, type Stamp } from '@/lib/basics/time';
import type { Diary, DiaryRecord, MonthPage, Photo, Purchase } from './shape';

/** What a record counts as in every total, chart and export. */
export function myAmount(record: Pick<DiaryRecord, 'amount' | 'splitShare' | 'reimbursed'>): number {
  return Math.max(0, (record.splitShare ?? record.amount) - record.reimbursed);
}

export function isScheduled(record: Pick<DiaryRecord, 'occurredAt'>, now: Stamp): boolean {
  return compareInstants(record.occurredAt, now) > 0;
}

/** The order of a month's page: by wall clock, so that a day's records stay together. */
export function newestFirst(a: DiaryRecord, b: DiaryRecord): number {
  return compareText(b.occurredAt, a.occurredAt) || compareText(b.createdAt, a.createdAt);
}

export function pageOf(diary: Diary, month: Month): MonthPage | undefined {
  return diary.months.find((page) => page.month === month);
}

export function countRecords(diary: Diary): number {
  return diary.months.reduce((count, page) => count + page.records.length, 0);
}

export function allRecords(diary: Diary): DiaryRecord[] {
  return diary.months.flatMap((page) => page.records);
}

export function findRecord(diary: Diary, id: string): DiaryRecord | undefined {
  for (const page of diary.months) {
    for (const record of page.records) if (record.id === id) return record;
  }
  return undefined;
}

export function photoOf(diary: Diary, record: DiaryRecord): Photo | undefined {
  if (!record.photoId) return undefined;
  const page = pageOf(diary, monthOf(record.occurredAt));
  return page && byId(page.photos, record.photoId);
}

export function purchaseOf(diary: Diary, record: DiaryRecord): Purchase {
  return { record, photo: photoOf(diary, record) };
}

/** The one way in which records change: `removed` go with their photos, and `added` come with theirs. */
export function replaceRecords(
  diary: Diary,
  removed: readonly DiaryRecord[],
  added: readonly Purchase[],
): Diary {
  const goneRecords = new Set(removed.map((record) => record.id));
  const gonePhotos = new Set(removed.map((record) => record.photoId));
  const touched = new Map<Month, { month: Month; records: DiaryRecord[]; photos: Photo[] }>();

  for (const record of [...removed, ...added.map((purchase) => purchase.record)]) {
    const month = monthOf(record.occurredAt);
    if (touched.has(month)) continue;
    const page = pageOf(diary, month);
    touched.set(month, {
      month,
      records: page?.records.filter(({ id }) => !goneRecords.has(id)) ?? [],
      photos: page?.photos.filter(({ id }) => !gonePhotos.has(id)) ?? [],
    });
  }
  for (const { record, photo } of added) {
    const page = touched.get(monthOf(record.occurredAt));
    page?.records.unshift({ ...record, photoId: photo?.id });
    if (photo) page?.photos.push(photo);
  }
  for (const page of touched.values()) page.records.sort(newestFirst);

  const months = [...diary.months.filter((page) => !touched.has(page.month)), ...touched.values()]
    .filter((page) => page.records.length > 0)
    .sort((a, b) => compareText(b.month, a.month));
  return { ...diary, months };
}

/** Adds the purchase, or replaces the record that has its id. */
export function putPurchase(diary: Diary, purchase: Purchase): Diary {
  const old = findRecord(diary, purchase.record.id);
  return replaceRecords(diary, old ? [old] : [], [purchase]);
}
