import { randomUUID } from 'node:crypto';
import { photo } from './diaries';

const sticker = (id, packId, width = 200, height = 200) => ({
  id,
  packId,
  width,
  height,
  filePath: `stickers/${id}.png`,
  size: 1,
  crc32: 1,
  sha256: 'a'.repeat(64),
});

/** Two packs, as parts for `diaryOf`. */
export const PACKS = {
  stickerPacks: ['Shapes', 'Words'].map((name) => ({
    id: name.toLowerCase(),
    name,
    createdAt: '2026-01-01T00:00:00.000Z',
  })),
  stickers: [sticker('heart', 'shapes'), sticker('star', 'shapes'), sticker('banner', 'words', 400, 100)],
};

export function placement(stickerId, fields = {}) {
  return {
    id: randomUUID(),
    photoId: 'photo',
    stickerId,
    x: 0.5,
    y: 0.5,
    scale: 1,
    rotation: 0,
    z: 0,
    ...fields,
  };
}

/** A Photo with these stickers on it, the last in front. */
export function photoWith(...stickerIds) {
  const bare = photo();
  return { ...bare, placements: stickerIds.map((id, z) => placement(id, { photoId: bare.id, z })) };
}
