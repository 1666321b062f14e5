import { counted } from '@/lib/basics/text';
import type { Diary, Sticker } from '@/lib/diary/shape';
import { carriesAny, stickersIn } from '@/lib/diary/stickers';
import { UNTAGGED } from './titles';

// What a deletion would touch, in the words of the question that comes before it.

export function tagRemovalNote(diary: Diary, id: string): string {
  const hasTag = ({ tagIds }: { tagIds: readonly string[] }): boolean => tagIds.includes(id);
  const records = diary.months.flatMap((page) => page.records.filter(hasTag));
  const items = diary.recurring.filter(hasTag);
  const users = [
    records.length > 0 && counted(records.length, 'record'),
    items.length > 0 && counted(items.length, 'recurring item'),
  ].filter(Boolean);
  if (users.length === 0) return 'No record has this tag.';

  const note = `The tag will be taken off ${users.join(' and ')}. Nothing else is deleted.`;
  const bare = records.filter(({ tagIds }) => tagIds.length === 1).length;
  return bare > 0 ? `${note} ${counted(bare, 'record')} will then be “${UNTAGGED}”.` : note;
}

function countPhotos(diary: Diary, stickers: readonly Sticker[]): number {
  return diary.months.flatMap((page) => page.photos.filter((photo) => carriesAny(photo, stickers))).length;
}

export function stickerRemovalNote(diary: Diary, sticker: Sticker): string {
  const photos = countPhotos(diary, [sticker]);
  if (photos === 0) return 'It is on no saved photo.';
  return `It is on ${counted(photos, 'photo')} and will be taken off. No photo is deleted.`;
}

export function packRemovalNote(diary: Diary, id: string): string {
  const stickers = stickersIn(diary.stickers, id);
  if (stickers.length === 0) return 'The pack is empty.';
  const photos = countPhotos(diary, stickers);
  const note = `Its ${counted(stickers.length, 'sticker')} will be deleted`;
  if (photos === 0) return `${note}. No saved photo uses this pack.`;
  return `${note} and taken off ${counted(photos, 'photo')}. No photo is deleted.`;
}
