import { valueOf } from '@/test/support/diaries';
import { freshDiary } from './settings';
import { addTag, moveTag, renameTag, tagsIn, withTagFields } from './tags';

const diary = withTagFields(freshDiary('KRW'), 'taxi', { hidden: true });
const add = (name, group = 'purpose') => addTag(diary, { id: 'new', group, name });
const namesIn = (tags, group) =>
  tagsIn(tags, group)
    .map((tag) => tag.name)
    .join(', ');

test('a new diary has the default tags', () => {
  expect(namesIn(diary.tags, 'purpose')).toBe(
    'meal, café, drinks, snacks, delivery, daily necessities, transport, taxi, groceries, shopping, health, leisure, home, subscriptions, gifts',
  );
  expect(namesIn(diary.tags, 'context')).toBe(
    'alone, with friends, with a partner, with family, with coworkers, overtime, commute, weekend, treat for myself',
  );
  expect(namesIn(diary.tags, 'means')).toBe('credit card, debit card, easy-pay, cash, automatic transfer');
});

test('a new tag is tidied and comes last in its group', () => {
  const { tags } = valueOf(add('  Road   trip ', 'context'));
  expect(tagsIn(tags, 'context').at(-1)).toMatchObject({ name: 'Road trip', isDefault: false, order: 9 });
});

test('a name may repeat in another group, and is counted in code points', () => {
  expect(add('café', 'context').ok).toBe(true);
  expect(add('🍜'.repeat(20)).ok).toBe(true);
});

test.each([
  [' ', 'Enter a name for the tag'],
  [' CAFE\u0301', '“café” already exists'],
  ['Taxi', '“taxi” already exists and is hidden'],
  ['🍜'.repeat(21), 'A tag name can have at most 20 characters; this is 1 too many'],
  ['a;b', 'A tag name cannot hold “;”, which separates tags in exports'],
])('“%s” is refused: %s', (name, reason) => {
  expect(add(name)).toEqual({ ok: false, reason });
  expect(renameTag(diary, { id: 'meal', group: 'purpose', name })).toEqual({ ok: false, reason });
});

test('a default tag keeps its id under a new name, which may be a respelling of its own', () => {
  const { tags } = valueOf(renameTag(diary, { id: 'cafe', group: 'purpose', name: ' Café ' }));
  expect(tags[1]).toEqual({ ...diary.tags[1], id: 'cafe', name: 'Café', isDefault: true });
});

test('a tag moves within its group, and stays at either end', () => {
  const move = (id, step) => moveTag(diary, { id, group: 'means' }, step);
  expect(namesIn(move('cash', -1).tags, 'means')).toBe(
    'credit card, debit card, cash, easy-pay, automatic transfer',
  );
  expect(move('easypay', 1)).toEqual(move('cash', -1));
  expect(tagsIn(move('cash', -1).tags, 'context')).toEqual(tagsIn(diary.tags, 'context'));
  for (const unmoved of [move('credit', -1), move('transfer', 1), move('gone', 1)])
    expect(unmoved).toBe(diary);
});
