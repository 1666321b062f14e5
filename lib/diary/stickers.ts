import { byId } from '@/lib/basics/cached';
import { failure, success, type Result } from '@/lib/basics/result';
import { tidyText } from '@/lib/basics/text';
import type { Moment } from './change';
import { lengthError, LIMITS } from './limits';
import { withLivingStickers } from './references';
import type { Diary, Photo, Sticker } from './shape';

function checkPackName(typed: string): Result<string> {
  const name = tidyText(typed);
  if (name === '') return failure('Enter a name for the pack');
  const tooLong = lengthError('A pack name', name, LIMITS.packNameLength);
  return tooLong ? failure(tooLong) : success(name);
}

/** The newest pack comes first. */
export function addPack(diary: Diary, typedName: string, moment: Moment): Result<Diary> {
  const name = checkPackName(typedName);
  if (!name.ok) return name;
  const pack = { id: moment.makeId(), name: name.value, createdAt: moment.now().toISOString() };
  return success({ ...diary, stickerPacks: [pack, ...diary.stickerPacks] });
}

export function renamePack(diary: Diary, id: string, typedName: string): Result<Diary> {
  const name = checkPackName(typedName);
  if (!name.ok) return name;
  const stickerPacks = diary.stickerPacks.map((pack) =>
    pack.id === id ? { ...pack, name: name.value } : pack,
  );
  return success({ ...diary, stickerPacks });
}

export function stickersIn(stickers: readonly Sticker[], packId: string): Sticker[] {
  return stickers.filter((sticker) => sticker.packId === packId);
}

/** The newest stickers come first. Their pack may have been deleted while the images were copied in. */
export function addStickers(diary: Diary, added: readonly Sticker[]): Result<Diary> {
  if (added.length === 0) return success(diary);
  if (added.some(({ packId }) => !byId(diary.stickerPacks, packId))) {
    return failure('That pack has been deleted, so the images were not added.');
  }
  return success({ ...diary, stickers: [...added, ...diary.stickers] });
}

export function carriesAny(photo: Photo, stickers: readonly Sticker[]): boolean {
  return !!photo.placements?.some(({ stickerId }) => byId(stickers, stickerId));
}

/** Deletes stickers and takes them off every photo. A month without them stays the same object. */
export function deleteStickers(diary: Diary, gone: readonly Sticker[]): Diary {
  const rest = { ...diary, stickers: diary.stickers.filter(({ id }) => !byId(gone, id)) };
  const isAffected = (photo: Photo): boolean => carriesAny(photo, gone);
  const peel = (photo: Photo): Photo => (isAffected(photo) ? withLivingStickers(rest, photo)! : photo);
  const months = diary.months.map((page) =>
    page.photos.some(isAffected) ? { ...page, photos: page.photos.map(peel) } : page,
  );
  return { ...rest, months };
}

export function deletePack(diary: Diary, id: string): Diary {
  const stickerPacks = diary.stickerPacks.filter((pack) => pack.id !== id);
  return deleteStickers({ ...diary, stickerPacks }, stickersIn(diary.stickers, id));
}
