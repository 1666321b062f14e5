import { foldText } from '@/lib/basics/text';
import { monthOf } from '@/lib/basics/time';
import { newestFirst } from '@/lib/diary/records';
import type { Diary, DiaryRecord, MonthPage } from '@/lib/diary/shape';

/**
 * Checks that a diary's parts agree with one another: all but the months at once, and each page, in
 * order, when it is given to the returned function. `refuse` throws.
 */
export function checkCoherence(diary: Diary, refuse: (flaw: string) => never): (page: MonthPage) => void {
  function distinct(noun: string, keys: readonly string[], seen = new Set<string>()): Set<string> {
    for (const key of keys) {
      if (seen.has(key)) refuse(`the ${noun} “${key}” appears twice`);
      seen.add(key);
    }
    return seen;
  }

  function allKnown(noun: string, keys: readonly string[], known: ReadonlySet<string>): void {
    for (const key of keys) if (!known.has(key)) refuse(`the ${noun} “${key}” is used but does not exist`);
  }

  const idsOf = (noun: string, items: readonly { id: string }[], seen?: Set<string>): Set<string> =>
    distinct(
      noun,
      items.map(({ id }) => id),
      seen,
    );

  const tags = idsOf('tag', diary.tags);
  const stickers = idsOf('sticker', diary.stickers);
  const records = new Set<string>();
  const photos = new Set<string>();
  let newer: DiaryRecord | undefined;

  function checkTags({ tagIds }: { tagIds: readonly string[] }): void {
    distinct('tag', tagIds);
    allKnown('tag', tagIds, tags);
  }

  function checkRecord(record: DiaryRecord, page: MonthPage): void {
    const fail = (flaw: string): never => refuse(`the record “${record.id}” ${flaw}`);
    const share = record.splitShare ?? record.amount;
    if (monthOf(record.occurredAt) !== page.month) fail('is filed under the wrong month');
    if (newer && newestFirst(newer, record) > 0) fail('is out of order');
    if (share > record.amount) fail('has a share above its amount');
    if (record.reimbursed > share) fail('has more paid back than its share');
    checkTags(record);
    newer = record;
  }

  idsOf('instalment plan', diary.instalments);
  idsOf('recurring item', diary.recurring);
  for (const item of diary.recurring) {
    checkTags(item);
    if ((item.splitShare ?? 0) > item.amount) refuse(`the item “${item.id}” has a share above its amount`);
  }
  const tagNames = diary.tags.map(({ group, name }) => `${group}: ${foldText(name)}`);
  distinct('tag name', tagNames);
  const balanceKeys = diary.balances.map(({ means, currency }) => `${means} ${currency}`);
  distinct('balance', balanceKeys);
  const packIds = diary.stickers.map(({ packId }) => packId);
  allKnown('sticker pack', packIds, idsOf('sticker pack', diary.stickerPacks));

  const months = new Set<string>();
  return (page) => {
    distinct('month', [page.month], months);
    idsOf('record', page.records, records);
    idsOf('photo', page.photos, photos);
    for (const record of page.records) checkRecord(record, page);

    const photoIds = page.records.flatMap(({ photoId }) => photoId ?? []);
    distinct('photo', photoIds);
    allKnown('photo', photoIds, idsOf('photo', page.photos));
    for (const { id, placements = [] } of page.photos) {
      idsOf('placement', placements);
      for (const { stickerId, photoId } of placements) {
        allKnown('sticker', [stickerId], stickers);
        if (photoId !== id) refuse(`the photo “${id}” has a sticker of another photo`);
      }
    }
  };
}
