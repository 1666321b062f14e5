import { tagRemovalNote } from '@/lib/views/removalNotes';
import { templatesOf } from '@/lib/views/templates';
import { NOW } from '@/test/support/clock';
import { diaryOf, record, valueOf } from '@/test/support/diaries';
import { allRecords } from './records';
import { deleteTag } from './tagRemoval';
import { addTag } from './tags';

const records = [
  record({ at: '2027-01-06', name: 'Latte', tagIds: ['cafe', 'trip'] }),
  record({ at: '2027-01-05', name: 'Latte' }),
  record({ at: '2026-12-05' }),
  record({ at: '2026-11-05', tagIds: ['trip'] }),
];
const recurring = [{ id: 'pass', tagIds: ['transport', 'trip'] }];
const diary = valueOf(
  addTag(diaryOf(records, { recurring }), { id: 'trip', group: 'context', name: 'Trip' }),
);
const after = valueOf(deleteTag(diary, 'trip'));

test('a deleted tag comes off records and recurring items, which all stay', () => {
  expect(after.tags.map((tag) => tag.id)).not.toContain('trip');
  expect(allRecords(after).map(({ tagIds }) => tagIds)).toEqual([['cafe'], ['cafe'], ['cafe'], []]);
  expect(after.recurring).toEqual([{ id: 'pass', tagIds: ['transport'] }]);
});

test('only the months and records that had the tag are rewritten', () => {
  expect(after.months.map((page, index) => page === diary.months[index])).toEqual([false, true, false]);
  expect(after.months[0].records[1]).toBe(diary.months[0].records[1]);
});

test('records that differed only by the tag become one template', () => {
  expect(templatesOf(diary, NOW)).toEqual([]);
  expect(templatesOf(after, NOW)).toMatchObject([{ count: 2, last: { name: 'Latte', tagIds: ['cafe'] } }]);
});

test('a default tag cannot be deleted, and deleting twice changes nothing', () => {
  expect(deleteTag(diary, 'cafe').reason).toBe('A default tag can be hidden, but not deleted.');
  expect(valueOf(deleteTag(after, 'trip'))).toBe(after);
});

test.each([
  [
    'trip',
    'The tag will be taken off 2 records and 1 recurring item. Nothing else is deleted. 1 record will then be “Untagged”.',
  ],
  ['transport', 'The tag will be taken off 1 recurring item. Nothing else is deleted.'],
  ['taxi', 'No record has this tag.'],
])('the question about “%s” says: %s', (id, note) => {
  expect(tagRemovalNote(diary, id)).toBe(note);
});
