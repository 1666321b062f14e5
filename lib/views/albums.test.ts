import * as fc from 'fast-check';
import { shiftDay } from '@/lib/basics/time';
import { allRecords } from '@/lib/diary/records';
import { withTagFields } from '@/lib/diary/tags';
import { diaryOf, photo, record } from '@/test/support/diaries';
import { albumRecords, albumsOf, placeInAlbum } from './albums';

const counts = (diary) => albumsOf(diary).map(({ name, count }) => `${name} ${count}`);

test('a record is in the album of each of its tags, with or without a photo', () => {
  const diary = diaryOf([
    record({ amount: 10_001, tagIds: ['drinks', 'meal'] }),
    record({ tagIds: ['cash', 'meal'], at: '2025-03-01', photo: photo() }),
  ]);
  expect(counts(diary)).toEqual(['meal 2', 'drinks 1', 'cash 1']);
  expect(counts(withTagFields(diary, 'meal', { hidden: true, name: '밥' }))[0]).toBe('밥 2');
});

test('Untagged holds only the records with no tag at all, and comes last', () => {
  expect(counts(diaryOf([record({ tagIds: ['cash'] }), record({ tagIds: [] })]))).toEqual([
    'cash 1',
    'Untagged 1',
  ]);
  expect(counts(diaryOf([]))).toEqual([]);
});

test('the cover is the newest photo, however far back', () => {
  const cover = photo();
  const diary = diaryOf([
    record(),
    record({ tagIds: ['taxi'] }),
    record({ at: '2026-05-02', photo: cover }),
    record({ at: '2026-05-01', photo: photo() }),
    record({ at: '2026-04-01', photo: photo() }),
  ]);
  expect(albumsOf(diary).map((album) => album.cover)).toEqual([cover, undefined]);
});

test('any stretch of an album is that of its whole list, and each record knows its place', () => {
  const anyRecord = fc
    .tuple(fc.nat(200), fc.subarray(['meal', 'alone']))
    .map(([ago, tagIds]) => record({ at: shiftDay('2027-01-07', -ago), tagIds }));
  const anyRecords = fc.array(anyRecord, { maxLength: 50, size: 'max' });
  fc.assert(
    fc.property(anyRecords, fc.nat(20), fc.nat(8), (records, place, count) => {
      const diary = diaryOf(records);
      for (const { id, group, count: size } of albumsOf(diary)) {
        const whole = allRecords(diary).filter(({ tagIds }) =>
          group ? tagIds.includes(id) : !tagIds.length,
        );
        expect(size).toBe(whole.length);
        expect(albumRecords(diary, id, place, count)).toEqual(whole.slice(place, place + count));
        expect(whole.map((member) => placeInAlbum(diary, id, member.id))).toEqual([...whole.keys()]);
        expect(placeInAlbum(diary, id, 'gone')).toBeUndefined();
      }
    }),
  );
});
