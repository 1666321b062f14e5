import { diaryOf, photo, record, valueOf } from '@/test/support/diaries';
import { deleteRecord } from './plans/instalments';
import { allRecords, putPurchase } from './records';
import { revert } from './revert';
import { addTag } from './tags';

test('undoing an edit that moved a record to another month brings back its date and photo', () => {
  const before = diaryOf([record({ id: 'a', photo: photo() }), record()]);
  const after = putPurchase(before, { record: record({ id: 'a', at: '2026-11-02' }) });
  expect(revert(after, { before, after })).toEqual(before);
});

test('undoing a save leaves a later save alone', () => {
  const before = diaryOf([]);
  const after = putPurchase(before, { record: record({ id: 'first' }) });
  const later = putPurchase(after, { record: record({ id: 'second' }) });
  expect(allRecords(revert(later, { before, after })).map(({ id }) => id)).toEqual(['second']);
});

test('a record comes back without the tags and stickers that were deleted meanwhile', () => {
  const picture = photo('p', { placements: [{ id: 'x', stickerId: 'gone' }] });
  const tagged = diaryOf([record({ id: 'a', tagIds: ['cafe', 'trip'], photo: picture })]);
  const before = valueOf(addTag(tagged, { id: 'trip', group: 'context', name: 'Trip' }));
  const after = deleteRecord(before, 'a');
  const [page] = revert({ ...after, tags: tagged.tags }, { before, after }).months;
  expect(page.records[0].tagIds).toEqual(['cafe']);
  expect(page.photos[0].placements).toEqual([]);
});

test('taking back an edit keeps a rating that was given since', () => {
  const original = record({ id: 'a' });
  const before = diaryOf([original]);
  const after = putPurchase(before, { record: { ...original, amount: 9 } });
  const rated = putPurchase(after, { record: { ...original, amount: 9, rating: 'satisfied' } });
  expect(allRecords(revert(rated, { before, after }))).toMatchObject([{ amount: 4500, rating: 'satisfied' }]);
});
