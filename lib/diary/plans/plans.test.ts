import { recordMark } from '@/lib/views/recordMark';
import { setTimeZone } from '@/test/support/clock';
import { diaryOf, photo, valueOf } from '@/test/support/diaries';
import {
  daysIn,
  each,
  edited,
  entered,
  newForm,
  oldestFirst,
  tryEditing,
  trySaving,
} from '@/test/support/entries';
import { entryForEdit } from '../entry/reopen';
import { photoOf, putPurchase } from '../records';
import { revert } from '../revert';
import { deleteRecord } from './instalments';

const FIRST_DAY = '2027-01-31';
const ONE_PAST = '2027-02-10';
const ALL_PAST = '2027-04-01';

const empty = diaryOf([], { stickers: [{ id: 'star' }] });
const plan = (fields) => entered(empty, { at: FIRST_DAY, amount: 100_000, months: 3, ...fields });
const without = (diary, index, reach = 'thisOne') => deleteRecord(diary, oldestFirst(diary)[index].id, reach);
const marks = (diary) => oldestFirst(diary).map((record) => recordMark(diary, record));
const photos = (diary) => oldestFirst(diary).map((record) => photoOf(diary, record));

describe('a new plan', () => {
  test('of 100,000 over 3 from 31 January has the remainder first and each day clamped', () => {
    const diary = plan();
    expect(each(diary, 'amount')).toEqual([33_334, 33_333, 33_333]);
    expect(daysIn(diary)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
    expect(marks(diary)).toEqual(['1/3', '2/3', '3/3']);
    expect(diary.instalments).toMatchObject([{ total: 100_000, months: 3, startMonth: '2027-01' }]);
  });

  test.each([
    [100_000, 50_000, [16_668, 16_666, 16_666]],
    [99_999, 99_998, [33_333, 33_333, 33_332]],
  ])('of %d divides a share of %d', (amount, share, shares) => {
    expect(each(plan({ amount, share }), 'splitShare')).toEqual(shares);
  });

  test('keeps its time of day across a clock change', () => {
    setTimeZone('Europe/Oslo');
    expect(each(plan(), 'occurredAt').slice(1)).toEqual([
      '2027-02-28T12:00:00+01:00',
      '2027-03-31T12:00:00+02:00',
    ]);
  });

  test.each([FIRST_DAY, ALL_PAST])('saved twice on %s is one plan', (day) => {
    const form = newForm({ at: FIRST_DAY, amount: 100_000, months: 3, photo: photo() });
    const once = valueOf(trySaving(empty, form, day));
    expect(valueOf(trySaving(once, form, day))).toEqual(once);
    expect(oldestFirst(once)[0].id).toBe(form.id);
  });

  test('gives each payment its own Photo and stickers on the same files', () => {
    const picture = photo('tv', { id: 'p', placements: [{ id: 'x', photoId: 'p', stickerId: 'star' }] });
    const copies = photos(plan({ photo: picture }));
    expect(copies.map(({ filePath }) => filePath)).toEqual(Array(3).fill(picture.filePath));
    expect(new Set(copies.flatMap(({ id, placements }) => [id, placements[0].id])).size).toBe(6);
    expect(copies.map(({ placements }) => placements[0].photoId)).toEqual(copies.map(({ id }) => id));
  });

  test('is taken back whole by Undo, as are its edit and its deletion', () => {
    const made = plan({ photo: photo() });
    expect(revert(made, { before: empty, after: made })).toEqual(empty);
    for (const after of [edited(made, 1, { months: 5 }, ONE_PAST), without(made, 1, 'wholePlan')])
      expect(revert(after, { before: made, after })).toEqual(made);
  });
});

describe('editing a plan', () => {
  test('to 130,000 on 10 February leaves the past payment, and changes name, tags and photo on all', () => {
    const changes = { amount: 130_000, name: 'TV', tagIds: ['gifts'], photo: photo('tv') };
    const diary = edited(plan({ photo: photo() }), 2, changes, ONE_PAST);
    expect(each(diary, 'amount')).toEqual([33_334, 48_333, 48_333]);
    expect(daysIn(diary)).toEqual(daysIn(plan()));
    expect(oldestFirst(diary)).toMatchObject(Array(3).fill({ name: 'TV', tagIds: ['gifts'] }));
    expect(diary.months.flatMap((page) => page.photos)).toMatchObject(
      Array(3).fill({ filePath: 'photos/tv.jpg' }),
    );
  });

  test('keeps paid back and the rating with each payment', () => {
    const marked = edited(plan({ paidBack: 100 }), 1, { paidBack: 500, rating: 'satisfied' }, ONE_PAST);
    const diary = edited(marked, 2, { amount: 130_000, months: 4 }, ONE_PAST);
    expect(each(diary, 'reimbursed')).toEqual([100, 500, 0, 0]);
    expect(each(diary, 'rating')).toEqual(['none', 'satisfied', 'none', 'none']);
  });

  test('leaves the stickers of another payment while the photo is not touched', () => {
    const made = plan({ photo: photo() });
    const stickered = { ...photos(made)[1], placements: [{ id: 'x', stickerId: 'star' }] };
    const diary = putPurchase(made, { record: oldestFirst(made)[1], photo: stickered });
    expect(photos(edited(diary, 0, { name: 'TV' }, ONE_PAST))[1]).toEqual(stickered);
  });

  test('with nothing past can move it and change its currency', () => {
    const diary = edited(plan(), 1, { at: '2026-12-15', currency: 'NOK', amount: 100 }, FIRST_DAY);
    expect(daysIn(diary)).toEqual(['2026-12-15', '2027-01-15', '2027-02-15']);
    expect(oldestFirst(diary)).toMatchObject(
      [3334, 3333, 3333].map((amount) => ({ amount, currency: 'NOK' })),
    );
    expect(diary.instalments).toMatchObject([{ currency: 'NOK', startMonth: '2026-12', dayOfMonth: 15 }]);
  });

  test('to add a share counts a past payment as wholly mine, and to clear one leaves the past share', () => {
    expect(each(edited(plan(), 1, { share: 50_000 }, ONE_PAST), 'splitShare')).toEqual([
      undefined,
      8_333,
      8_333,
    ]);
    const cleared = edited(plan({ share: 50_000 }), 1, { share: '' }, ONE_PAST);
    expect(each(cleared, 'splitShare')).toEqual([16_668, undefined, undefined]);
    expect(cleared.instalments[0].splitShare).toBe(83_334);
  });

  test('that is wholly past can still rename it, pay back on it and lengthen it', () => {
    expect(each(edited(plan(), 1, { name: 'TV', paidBack: 9 }, ALL_PAST), 'reimbursed')).toEqual([0, 9, 0]);
    const longer = edited(plan(), 1, { amount: 110_000, months: 4 }, ALL_PAST);
    expect(oldestFirst(longer)[3]).toMatchObject({ amount: 10_000, occurredAt: '2027-04-30T12:00:00+09:00' });
  });

  test.each([
    [
      ONE_PAST,
      { amount: 33_335 },
      'amount',
      'The total must be at least 33,336, since 33,334 was paid before today, with 2 payments to go',
    ],
    [ALL_PAST, { amount: 130_000 }, 'amount', 'The total must be 100,000: that was paid before today'],
    [ALL_PAST, { share: 50_000 }, 'share', 'My share must be 100,000'],
    [ONE_PAST, { share: 30_000 }, 'share', 'My share must be at least 33,336'],
    [ALL_PAST, { months: 2 }, 'months', 'Instalment months must be at least 3'],
    [ONE_PAST, { months: '' }, 'months', 'Instalment months must be at least 2'],
    [ONE_PAST, { currency: 'VND' }, 'currency', 'the currency must stay KRW'],
    [ONE_PAST, { at: '2027-01-30' }, 'occurredAt', 'the date must stay Sun 31 Jan 12:00'],
  ])('on %s with %j says why it cannot be', (day, changes, field, words) => {
    expect(tryEditing(plan(), 1, changes, day).reason).toEqual({ [field]: expect.stringContaining(words) });
  });

  test('refuses a share that the rest cannot carry', () => {
    expect(tryEditing(plan({ share: 50_000 }), 1, { share: 90_000 }, ONE_PAST).reason.share).toMatch(
      /^My share can be at most 83,334/,
    );
  });

  test.each([
    [{ rating: 'regretted' }, { months: 2 }, { months: /^Payment 3 would go, with its rating/ }],
    [{ paidBack: 1 }, { months: '' }, { months: /^Payment 3 would go, with what was paid back/ }],
    [
      { paidBack: 30_000 },
      { amount: 60_000 },
      { paidBack: /^Paid back on payment 3 is 30,000, more than the 20,000/ },
    ],
  ])('does not lose %j on another payment to %j', (own, changes, error) => {
    const [[field, words]] = Object.entries(error);
    expect(tryEditing(edited(plan(), 2, own, FIRST_DAY), 0, changes, FIRST_DAY).reason[field]).toMatch(words);
  });

  test('left open until another payment is past still leaves that payment', () => {
    const diary = plan();
    const form = entryForEdit(diary, oldestFirst(diary)[0], FIRST_DAY);
    expect(each(valueOf(trySaving(diary, { ...form, months: '2' }, ONE_PAST)), 'amount')).toEqual([
      33_334, 66_666,
    ]);
    expect(trySaving(diary, { ...form, currency: 'VND' }, ONE_PAST).reason).toMatch(
      /^Another payment is past/,
    );
  });

  test('from a payment that the edit removes cannot make a second plan', () => {
    const diary = plan();
    const form = { ...entryForEdit(diary, oldestFirst(diary)[2], FIRST_DAY), months: '2' };
    const shorter = valueOf(trySaving(diary, form, FIRST_DAY));
    expect(each(shorter, 'amount')).toEqual([50_000, 50_000]);
    expect(trySaving(shorter, form, FIRST_DAY).reason).toMatch(/^This record is gone/);
  });
});

describe('converting', () => {
  const own = { paidBack: 500, rating: 'satisfied', photo: photo() };

  test('a past record into a plan makes it the first payment', () => {
    const single = plan({ ...own, months: '' });
    const diary = edited(single, 0, { months: 3 }, ALL_PAST);
    expect(each(diary, 'amount')).toEqual([33_334, 33_333, 33_333]);
    expect(oldestFirst(diary)[0]).toMatchObject({
      id: each(single, 'id')[0],
      reimbursed: 500,
      rating: 'satisfied',
    });
    expect(diary.months.map((page) => page.photos.length)).toEqual([1, 1, 1]);
  });

  test.each([
    [false, 'normal'],
    [true, 'recurringInstance'],
  ])('a plan into one record keeps what was its own (repeats: %s)', (repeats, kind) => {
    const diary = edited(plan(own), 0, { months: '', repeats }, FIRST_DAY);
    expect(oldestFirst(diary)).toMatchObject([
      { kind, amount: 100_000, reimbursed: 500, rating: 'satisfied' },
    ]);
    expect(diary.months[0].photos).toEqual([own.photo]);
    expect(diary.instalments).toEqual([]);
    expect(each(diary, 'parentId')).toEqual([diary.recurring[0]?.id]);
  });

  test('a recurring instance into a plan turns its item off', () => {
    const diary = edited(plan({ months: '', repeats: true }), 0, { months: 2, repeats: false }, FIRST_DAY);
    expect(marks(diary)).toEqual(['1/2', '2/2']);
    expect(diary.recurring).toMatchObject([{ active: false }]);
  });
});

describe('deleting', () => {
  test('one payment drops the total and the share by it, and renumbers none', () => {
    const diary = without(plan({ share: 50_000 }), 1);
    expect(diary.instalments).toMatchObject([{ total: 66_667, splitShare: 33_334 }]);
    expect(marks(diary)).toEqual(['1/3', '3/3']);
  });

  test('one payment is not undone by a later edit, which moves no money unless it is asked to', () => {
    expect(each(edited(without(plan({ amount: 101 }), 2), 0, { name: 'TV' }, FIRST_DAY), 'amount')).toEqual([
      35, 33,
    ]);
    const diary = edited(without(plan(), 0), 0, { amount: 90_000, months: 4 }, FIRST_DAY);
    expect(each(diary, 'amount')).toEqual([30_000, 30_000, 30_000]);
    expect(daysIn(diary)).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  });

  test('all but the last payment leaves a plan that cannot be shortened past it', () => {
    expect(tryEditing(without(without(plan(), 0), 0), 0, { months: 2 }, FIRST_DAY).reason).toEqual({
      months: 'Instalment months must reach a payment that has not been deleted',
    });
  });

  test('all payments, at once or one by one, takes the plan too', () => {
    expect(without(plan({ photo: photo() }), 1, 'wholePlan')).toEqual(empty);
    expect(without(without(without(plan(), 0), 0), 0)).toEqual(empty);
  });
});
