import { NOW } from '@/test/support/clock';
import { diaryOf, record } from '@/test/support/diaries';
import { deckOf } from './deck';

function deck(records, filter, passed = [], now = NOW) {
  const { cards, count } = deckOf(diaryOf(records), now, filter, passed);
  return [count, ...cards.map((card) => card.id)];
}

const [newest, rated, older, oldest] = [
  record({ id: 'newest', at: '2027-01-07 08:10' }),
  record({ id: 'rated', rating: 'regretted' }),
  record({ id: 'older', at: '2026-06-01' }),
  record({ id: 'oldest', at: '2020-06-01' }),
];
const RECORDS = [oldest, rated, newest, older];

test('the deck runs newest first, and hands out two cards', () => {
  expect(deck(RECORDS, 'unrated')).toEqual([3, 'newest', 'older']);
  expect(deck(RECORDS, 'all')).toEqual([4, 'newest', 'rated']);
});

test('a passed card is out of the round, once however often it was passed', () => {
  expect(deck(RECORDS, 'unrated', [newest, newest, older])).toEqual([1, 'oldest']);
  expect(deck(RECORDS, 'all', RECORDS)).toEqual([0]);
});

test('a scheduled record is in neither deck until its time has come', () => {
  const records = [record({ id: 'soon', at: '2027-01-07 08:11' }), record({ at: '2028-01-01' })];
  expect([deck(records, 'unrated'), deck(records, 'all')]).toEqual([[0], [0]]);
  expect(deck(records, 'unrated', [], '2027-01-07T08:11:00+09:00')).toEqual([1, 'soon']);
});

test('last month’s evening in Mexico City can still lie ahead in Seoul', () => {
  const records = [record({ occurredAt: '2026-12-31T22:00:00-06:00' })];
  expect(deck(records, 'all', [], '2027-01-01T09:00:00+09:00')).toEqual([0]);
});
