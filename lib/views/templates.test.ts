import * as fc from 'fast-check';
import { deleteRecord } from '@/lib/diary/plans/instalments';
import { allRecords, putPurchase } from '@/lib/diary/records';
import { NOW } from '@/test/support/clock';
import { diaryOf, photo, record } from '@/test/support/diaries';
import { suggestionsFor, templateFrom, templatesOf } from './templates';
import { distinction, titleOf } from './titles';

const times = (count, fields) => Array.from({ length: count }, () => record(fields));
const summary = (diary, now = NOW) =>
  templatesOf(diary, now).map(({ last, count }) => `${titleOf(diary.tags, last)} ×${count}`);

test('names are folded, and the newest spelling is shown', () => {
  expect(summary(diaryOf([record({ name: ' latte ' }), record({ name: 'Latte' })]))).toEqual(['Latte ×2']);
  expect(
    summary(
      diaryOf([record({ name: 'Phở'.normalize('NFD') }), record({ name: 'Phở' }), record({ name: 'Pho' })]),
    ),
  ).toEqual(['Phở ×2']);
});

test('another set of tags is another template, told apart by its tags', () => {
  const diary = diaryOf([
    ...times(3, { name: 'Latte' }),
    record({ name: 'Latte', tagIds: ['cafe', 'alone'] }),
    record({ name: 'Latte', tagIds: ['alone', 'cafe'] }),
  ]);
  const lasts = templatesOf(diary, NOW).map(({ last }) => last);
  expect(summary(diary)).toEqual(['Latte ×3', 'Latte ×2']);
  expect(lasts.map((last) => distinction(diary.tags, last, lasts))).toEqual(['café', 'alone']);
});

test('nameless records count, labelled by their tags', () => {
  expect(summary(diaryOf(times(2)))).toEqual(['café ×2']);
});

test.each([
  { kind: 'instalment' },
  { kind: 'recurringInstance' },
  { at: '2027-01-07 08:11' },
  { tagIds: [] },
])('records with %j do not count', (fields) =>
  expect(summary(diaryOf([record(), ...times(2, fields)]))).toEqual([]),
);

test('a scheduled record counts once its time has come', () => {
  const diary = diaryOf([record(), record({ at: '2027-01-07 08:11' })]);
  expect(summary(diary, '2027-01-07T08:11:00+09:00')).toEqual(['café ×2']);
});

test('back-filling Monday leaves Friday’s amount as the last, and the photo is the newest there is', () => {
  const monday = photo();
  const diary = diaryOf([
    record({ at: '2027-01-01', amount: 4800 }),
    record({ at: '2026-12-21', photo: photo() }),
  ]);
  const [template] = templatesOf(
    putPurchase(diary, { record: record({ at: '2026-12-28' }), photo: monday }),
    NOW,
  );
  expect(template).toMatchObject({ count: 3, last: { amount: 4800 }, photo: monday });
});

test('a text-only template gets the photo of a newly saved record', () => {
  const expectedPhoto = photo();
  const diary = diaryOf(times(2));
  expect(templatesOf(diary, NOW)[0].photo).toBeUndefined();

  const updatedDiary = putPurchase(diary, { record: record(), photo: expectedPhoto });

  expect(templatesOf(updatedDiary, NOW)[0].photo).toEqual(expectedPhoto);
});

test('a template falls back to an older photo when the newest record is deleted', () => {
  const olderRecord = record({ at: '2027-01-01', photo: photo() });
  const newestRecord = record({ at: '2027-01-03', photo: photo() });
  const diary = diaryOf([olderRecord, record({ at: '2027-01-02' }), newestRecord]);
  expect(templatesOf(diary, NOW)[0].photo).toEqual(newestRecord.photo);

  const updatedDiary = deleteRecord(diary, newestRecord.id);

  expect(templatesOf(updatedDiary, NOW)[0].photo).toEqual(olderRecord.photo);
});

test('the top ten are ranked by count, then by recency', () => {
  const pairs = [...'abcdefghijk'].flatMap((name, index) => times(2, { name, at: `2026-12-${10 + index}` }));
  const names = summary(diaryOf([...pairs, ...times(3, { name: 'old', at: '2020-01-01' })]));
  expect(names).toEqual(['old ×3', ...[...'kjihgfedc'].map((name) => `${name} ×2`)]);
});

test('a record bought once can be bought again, and is suggested by the start of any word', () => {
  const diary = diaryOf([record({ name: 'Iced latte' }), record({ name: 'Plate' })]);
  const [{ last }, ...others] = suggestionsFor(diary, ' LAT', NOW);
  expect([last.name, others]).toEqual(['Iced latte', []]);
  expect(templateFrom(diary, last, NOW)).toMatchObject({ count: 1, original: last });
});

test('templates that follow saves, edits and deletions equal templates built afresh', () => {
  const step = fc.record({
    id: fc.constantFrom(...'abcdefghij'),
    name: fc.constantFrom('Latte', 'latte', 'Tea', undefined),
    tagIds: fc.subarray(['cafe', 'alone']),
    at: fc.constantFrom('2026-11-30', '2026-12-01', '2027-01-06', '2027-02-01'),
  });
  fc.assert(
    fc.property(fc.array(fc.tuple(step, fc.nat(3)), { minLength: 20, maxLength: 40 }), (steps) => {
      let diary = diaryOf([]);
      let followed;
      for (const [fields, keeps] of steps) {
        diary = keeps ? putPurchase(diary, { record: record(fields) }) : deleteRecord(diary, fields.id);
        followed = templatesOf(diary, NOW);
      }
      expect(templatesOf(diaryOf([]), NOW)).toEqual([]);
      expect(followed).toEqual(templatesOf(diaryOf(allRecords(diary)), NOW));
    }),
  );
});
