import { packRemovalNote, stickerRemovalNote } from '@/lib/views/removalNotes';
import { diaryOf, photo, record, valueOf } from '@/test/support/diaries';
import { PACKS, photoWith } from '@/test/support/stickers';
import { addPack, deletePack, deleteStickers, renamePack } from './stickers';

const diary = diaryOf(
  [
    record({ at: '2027-01-06', photo: photoWith('heart', 'heart', 'banner') }),
    record({ at: '2027-01-05', photo: photo() }),
    record({ at: '2026-12-05', photo: photoWith('star') }),
    record({ at: '2026-11-05', photo: photoWith('banner') }),
  ],
  PACKS,
);
const [heart] = PACKS.stickers;
const moment = { makeId: () => 'new', now: () => new Date() };
const stickersOnPhotos = ({ months }) =>
  months.flatMap((page) =>
    page.photos.map(({ placements = [] }) => placements.map((one) => one.stickerId).join()),
  );

test('a pack’s name is tidied, and counted in code points', () => {
  expect(valueOf(addPack(diary, '  My   cats ', moment)).stickerPacks[0]).toEqual({
    id: 'new',
    name: 'My cats',
    createdAt: '2027-01-06T23:10:00.000Z',
  });
  const { stickerPacks } = valueOf(renamePack(diary, 'words', '🐈'.repeat(30)));
  expect(stickerPacks.map((pack) => pack.name)).toEqual(['Shapes', '🐈'.repeat(30)]);
});

test.each([
  [' \n', 'Enter a name for the pack'],
  ['가'.repeat(31), 'A pack name can have at most 30 characters; this is 1 too many'],
])('the name %j is refused: %s', (name, reason) => {
  expect(addPack(diary, name, moment)).toEqual({ ok: false, reason });
  expect(renamePack(diary, 'words', name)).toEqual({ ok: false, reason });
});

test('a deleted sticker comes off its photos, and the other months and photos are left alone', () => {
  const after = deleteStickers(diary, [heart]);
  expect(after.stickers.map(({ id }) => id)).toEqual(['star', 'banner']);
  expect(stickersOnPhotos(after)).toEqual(['banner', '', 'star', 'banner']);
  expect(after.months.map((page, index) => page === diary.months[index])).toEqual([false, true, true]);
  expect(after.months[0].photos[1]).toBe(diary.months[0].photos[1]);
});

test('a deleted pack takes its stickers with it', () => {
  const after = deletePack(diary, 'shapes');
  expect(after).toMatchObject({ stickerPacks: [{ id: 'words' }], stickers: [{ id: 'banner' }] });
  expect(stickersOnPhotos(after)).toEqual(['banner', '', '', 'banner']);
});

test('the questions count photos, not placements', () => {
  const unused = diaryOf([], PACKS);
  expect(stickerRemovalNote(diary, heart)).toMatch(/^It is on 1 photo and/);
  expect(stickerRemovalNote(unused, heart)).toBe('It is on no saved photo.');
  expect(packRemovalNote(diary, 'shapes')).toMatch(/^Its 2 stickers will be deleted and taken off 2 photos/);
  expect(packRemovalNote(unused, 'words')).toBe(
    'Its 1 sticker will be deleted. No saved photo uses this pack.',
  );
  expect(packRemovalNote(valueOf(addPack(diary, 'Cats', moment)), 'new')).toBe('The pack is empty.');
});
