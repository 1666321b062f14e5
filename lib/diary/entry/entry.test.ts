import { typedAmount } from '@/lib/basics/amountInput';
import { templatesOf } from '@/lib/views/templates';
import { NOW, setTimeZone } from '@/test/support/clock';
import { diaryOf, EN_US, photo, record, valueOf } from '@/test/support/diaries';
import { allRecords } from '../records';
import { applyEntry } from './apply';
import { checkEntry } from './check';
import { datedByUser, withPhoto } from './dating';
import { resumedEntry } from './draft';
import { withoutPrefill, withPrefill, withSuggestion } from './prefill';
import { entryForEdit } from './reopen';
import { blankEntry } from './values';

const LATER = '2027-01-07T08:15:00+09:00';
const TAKEN = '2027-01-04T12:25:10+09:00';
const blank = (day) => blankEntry('new', 'KRW', NOW, day);
const picture = (source) => photo(undefined, { source, takenAt: TAKEN });

function resave(diary, separators = EN_US) {
  const entry = valueOf(checkEntry(entryForEdit(diary, allRecords(diary)[0], '2027-01-07'), separators));
  return valueOf(applyEntry(diary, entry, { now: () => new Date() }));
}

describe('checking', () => {
  test('only the amount and a tag block Save, and both errors come at once', () => {
    expect(checkEntry(blank(), EN_US).reason).toEqual({
      amount: 'Enter an amount',
      tagIds: 'Choose at least one tag',
    });
    expect(checkEntry({ ...blank(), amount: typedAmount('1'), tagIds: ['cash'] }, EN_US).ok).toBe(true);
  });

  test('zero and the limits of name and memo are refused by name', () => {
    const atLimits = {
      ...blank(),
      amount: typedAmount('1'),
      tagIds: ['cafe'],
      name: '🍜'.repeat(100),
      memo: 'm'.repeat(2000),
    };
    const past = {
      ...atLimits,
      amount: typedAmount('0'),
      name: `${atLimits.name}x`,
      memo: `${atLimits.memo}xx`,
    };
    expect(checkEntry(atLimits, EN_US).ok).toBe(true);
    expect(checkEntry(past, EN_US).reason).toEqual({
      amount: 'Enter an amount above zero',
      name: 'A name can have at most 100 characters; this is 1 too many',
      memo: 'A memo can have at most 2,000 characters; this is 2 too many',
    });
  });
});

describe('reopening and saving', () => {
  test.each(['2027-03-31T20:30:00-06:00', '2027-01-05T15:48:00+08:00'])(
    'in Oslo leaves %s as it is',
    (occurredAt) => {
      setTimeZone('Europe/Oslo');
      const original = record({ occurredAt });
      const records = allRecords(resave(resave(resave(diaryOf([original])))));
      expect(records).toEqual([{ ...original, updatedAt: new Date().toISOString() }]);
    },
  );

  test('keeps EUR 2,55 at 255 on a device with a decimal comma', () => {
    const comma = { decimal: ',', group: '.' };
    const diary = diaryOf([record({ amount: 255, currency: 'EUR' })]);
    expect(allRecords(resave(resave(diary, comma), comma))[0].amount).toBe(255);
  });
});

describe('the date', () => {
  test('comes from a library photo, and goes with it', () => {
    const dated = withPhoto(blank(), picture('library'), NOW);
    expect(dated).toMatchObject({ occurredAt: TAKEN, datedBy: 'photo' });
    expect(withPhoto(dated, undefined, LATER)).toMatchObject({ occurredAt: LATER, datedBy: 'now' });
  });

  test('is not moved by an own image, the camera, in an edit, or once the user has set it', () => {
    const edit = entryForEdit(diaryOf([]), record({ occurredAt: NOW }), '2027-01-07');
    const entries = [
      withPhoto(blank(), picture('custom'), LATER),
      withPhoto(blank(), picture('camera'), LATER),
      withPhoto(edit, picture('library'), LATER),
      withPhoto(datedByUser(blank(), NOW), picture('library'), LATER),
    ];
    expect(entries.map((entry) => entry.occurredAt)).toEqual([NOW, NOW, NOW, NOW]);
  });

  test('on a chosen day is noon, or now if today, and takes only its time from a photo', () => {
    expect(blank('2027-01-02').occurredAt).toBe('2027-01-02T12:00:00+09:00');
    expect(blank('2027-01-07').occurredAt).toBe(NOW);
    expect(withPhoto(blank('2027-01-02'), picture('library'), NOW).occurredAt).toBe(
      '2027-01-02T12:25:10+09:00',
    );
  });

  test('stays with a resumed draft, which drops a tag that is gone', () => {
    const resumed = resumedEntry(diaryOf([]), { values: { ...blank(), tagIds: ['cafe', 'gone'] } });
    expect(resumed).toMatchObject({ occurredAt: NOW, datedBy: 'draft', tagIds: ['cafe'] });
  });
});

describe('a prefill', () => {
  const fields = { name: 'Latte', amount: 4550, currency: 'NOK', tagIds: ['cafe', 'alone'] };
  const extras = { memo: 'oat', rating: 'satisfied', splitShare: 2000, reimbursed: 500 };
  const stickered = photo('latte', { source: 'library', takenAt: TAKEN, placements: [{ id: 'x' }] });
  const diary = diaryOf([record(fields), record({ ...fields, ...extras, photo: stickered })]);
  const prefill = (values) => withPrefill(values, templatesOf(diary, NOW)[0], 'copy', LATER);

  test('copies photo, amount, currency, name and tags, and nothing else, dated now', () => {
    const entry = valueOf(checkEntry(prefill(blank()), EN_US));
    expect(entry.fields).toEqual({ ...fields, id: 'new', occurredAt: LATER, reimbursed: 0, rating: 'none' });
    expect(entry.photo).toEqual({ ...stickered, id: 'copy', placements: undefined });
  });

  test('offers the last share', () => {
    expect(prefill(blank()).prefill.offeredShare).toEqual({ amount: 2000, currency: 'NOK' });
  });

  test('leaves a day and a photo that the user has chosen', () => {
    const own = withPhoto(blank('2027-01-04'), picture('library'), NOW);
    expect(prefill(own)).toMatchObject({ occurredAt: TAKEN, photo: own.photo, name: 'Latte' });
    expect(withoutPrefill(prefill(own))).toEqual(own);
  });

  test('is taken back to what was typed before it, even after a second one', () => {
    const typed = { ...blank('2027-01-02'), amount: typedAmount('12'), name: 'Tea', tagIds: ['cash'] };
    expect(withoutPrefill(prefill(prefill(typed)))).toEqual(typed);
  });

  test('from a name suggestion fills only the groups that have no tag yet', () => {
    const suggested = withSuggestion({ ...blank(), tagIds: ['friends'] }, record(fields), diary.tags);
    expect(suggested).toMatchObject({ name: 'Latte', tagIds: ['friends', 'cafe'] });
  });
});
