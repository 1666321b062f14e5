import { byId } from '@/lib/basics/cached';
import type { Diary, Photo } from './shape';

// A draft, an open entry or an Undo can outlive a tag or a sticker that it names.

export function withLivingTags<Tagged extends { tagIds: readonly string[] }>(
  diary: Diary,
  tagged: Tagged,
): Tagged {
  return { ...tagged, tagIds: tagged.tagIds.filter((id) => byId(diary.tags, id)) };
}

export function withLivingStickers(diary: Diary, photo: Photo | undefined): Photo | undefined {
  if (!photo?.placements) return photo;
  return {
    ...photo,
    placements: photo.placements.filter(({ stickerId }) => byId(diary.stickers, stickerId)),
  };
}
