import { valueOf } from '@/test/support/diaries';
import { freshDiary } from './settings';
import { addTag, tagsIn, withTagFields } from './tags';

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
});
