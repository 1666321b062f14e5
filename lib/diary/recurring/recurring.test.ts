import * as fc from 'fast-check';
import { typedAmount } from '@/lib/basics/amountInput';
import { shiftDay } from '@/lib/basics/time';
import { setTimeZone } from '@/test/support/clock';
import { diaryOf, EN_US, photo, valueOf } from '@/test/support/diaries';
import { daysIn, each, edited, entered, newForm, oldestFirst, on, trySaving } from '@/test/support/entries';
import { deleteRecord } from '../plans/instalments';
import { isScheduled } from '../records';
import { revert } from '../revert';
import { catchUp, nextDay } from './catchUp';
import { checkItem, itemValues, withItemCurrency } from './form';
import { deleteItem, editItem, setItemActive } from './items';

const empty = diaryOf([]);
const rent = (at, fields, day = at) =>
  entered(empty, { at, name: 'Rent', amount: 500_000, repeats: true, ...fields }, day);
const opened = (diary, ...days) => days.reduce((current, day) => catchUp(current, on(day)), diary);
const switched = (diary, active, day) => setItemActive(diary, diary.recurring[0].id, active, on(day));
const checked = (diary, fields) => checkItem({ ...itemValues(diary.recurring[0]), ...fields }, EN_US);
const changed = (diary, fields, day) => editItem(diary, valueOf(checked(diary, fields)), on(day));

describe('a new item', () => {
  test('has the saved record as its first instance, however often it is saved', () => {
    const form = newForm({ at: '2027-01-25', amount: 500_000, repeats: true, photo: photo() });
    const diary = valueOf(trySaving(empty, form, '2027-01-25'));
    expect(diary.recurring).toMatchObject([
      { name: '', dayOfMonth: 25, active: true, lastGenerated: '2027-01' },
    ]);
    expect(oldestFirst(diary)).toMatchObject([
      { id: form.id, kind: 'recurringInstance', parentId: diary.recurring[0].id },
    ]);
    expect(diary.months[0].photos).toEqual([form.photo]);
    expect(valueOf(trySaving(diary, form, '2027-01-25'))).toEqual(diary);
  });

  test('dated months back catches up in the same change, also when an old record is made to repeat', () => {
    const days = ['2026-10-25', '2026-11-25', '2026-12-25'];
    expect(daysIn(rent('2026-10-25', {}, '2027-01-07'))).toEqual(days);
    expect(
      daysIn(edited(rent('2026-10-25', { repeats: false }), 0, { repeats: true }, '2027-01-07')),
    ).toEqual(days);
  });

  test('is taken back by Undo with all its instances, even one made since', () => {
    const after = rent('2026-10-08', {}, '2027-01-07');
    expect(revert(opened(after, '2027-01-08'), { before: empty, after })).toEqual(empty);
  });
});

describe('catching up', () => {
  test('day 31, last made in January, on 10 April makes 28 February and 31 March with the share', () => {
    const diary = opened(rent('2027-01-31', { share: 250_000, paidBack: 10, memo: 'deposit' }), '2027-04-10');
    expect(daysIn(diary)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
    expect(oldestFirst(diary)[2]).toMatchObject({
      name: 'Rent',
      amount: 500_000,
      splitShare: 250_000,
      reimbursed: 0,
    });
    expect(each(diary, 'memo')).toEqual(['deposit', undefined, undefined]);
    expect(nextDay(diary.recurring[0])).toBe('2027-04-30');
  });

  test.each(['2027-02-28', '2028-02-29'])('day 30, on 15 March, makes one instance, on %s', (last) => {
    const year = last.slice(0, 4);
    expect(daysIn(opened(rent(`${year}-01-30`), `${year}-03-15`)).slice(1)).toEqual([last]);
  });

  test('leaves the diary as it is until the day has come, and then makes a record that is not scheduled', () => {
    const diary = rent('2027-01-25');
    expect(opened(diary, '2027-02-24')).toBe(diary);
    expect(isScheduled(oldestFirst(opened(diary, '2027-02-25'))[1], '2027-02-25T00:00:00+09:00')).toBe(false);
  });

  test('first dated 1 July and added 17 June, renamed and opened twice, makes one instance a month', () => {
    const added = opened(rent('2027-07-01', {}, '2027-06-17'), '2027-06-17', '2027-07-01');
    const diary = opened(
      changed(added, { name: 'Flat' }, '2027-07-02'),
      '2027-07-02',
      '2027-08-01',
      '2027-08-01',
    );
    expect(daysIn(diary)).toEqual(['2027-07-01', '2027-08-01']);
  });

  test('across the end of summer time, a flight west and a clock set back makes nothing twice', () => {
    const at = (instant) => ({ ...on(), now: () => new Date(instant) });
    setTimeZone('Europe/Oslo');
    const diary = catchUp(rent('2027-08-31'), at('2027-10-31T02:30:00+02:00'));
    expect(daysIn(diary)).toEqual(['2027-08-31', '2027-09-30', '2027-10-31']);
    expect(catchUp(diary, at('2027-10-31T02:30:00+01:00'))).toBe(diary);
    setTimeZone('America/Mexico_City');
    expect(opened(diary, '2027-10-30', '2027-10-31', '2027-09-01', '2027-11-01')).toBe(diary);
  });

  test('does not bring back a deleted instance', () => {
    const made = opened(rent('2027-01-25'), '2027-02-25');
    expect(daysIn(opened(deleteRecord(made, each(made, 'id')[1], 'thisOne'), '2027-03-25'))).toEqual([
      '2027-01-25',
      '2027-03-25',
    ]);
  });

  test('in any sequence of opens makes each month’s instance once', () => {
    const day = fc.integer({ min: -60, max: 800 }).map((offset) => shiftDay('2027-01-01', offset));
    fc.assert(
      fc.property(day, fc.array(day), (first, opens) => {
        const latest = [first, ...opens].sort().at(-1);
        const expected = [];
        for (let passing = first; passing <= latest; passing = shiftDay(passing, 1)) {
          const isClamped = shiftDay(passing, 1).endsWith('-01') && passing.slice(8) < first.slice(8);
          if (passing.slice(8) === first.slice(8) || isClamped) expected.push(passing);
        }
        expect(daysIn(opened(rent(first), ...opens))).toEqual(expected);
      }),
    );
  });
});

describe('an item', () => {
  test('that is edited changes later instances only', () => {
    const diary = opened(
      changed(rent('2027-01-25'), { amount: typedAmount('550000'), day: '28' }, '2027-02-26'),
      '2027-03-28',
    );
    expect(each(diary, 'amount')).toEqual([500_000, 500_000, 550_000]);
    expect(daysIn(diary)).toEqual(['2027-01-25', '2027-02-25', '2027-03-28']);
  });

  test('is not changed by an edit of one of its instances', () => {
    const diary = opened(rent('2027-01-25'), '2027-02-25');
    for (const index of [0, 1])
      expect(edited(diary, index, { amount: 1, name: 'Other' }, '2027-02-26').recurring).toBe(
        diary.recurring,
      );
  });

  test('is checked as an entry is, with every error at once', () => {
    expect(
      checked(rent('2027-01-25'), { share: typedAmount('500001'), day: '32', tagIds: [] }).reason,
    ).toEqual({
      share: 'My share cannot be more than the amount',
      day: 'Day of month must be a whole number from 1 to 31',
      tagIds: 'Choose at least one tag',
    });
  });

  test('carries its amount into another currency in major units', () => {
    const typed = { ...itemValues(rent('2027-01-25').recurring[0]), amount: typedAmount('45.000') };
    expect(valueOf(checkItem(withItemCurrency(typed, 'KWD', EN_US), EN_US)).amount).toBe(45_000_000);
  });

  test.each([
    ['2027-06-10', [], '2027-06-25'],
    ['2027-06-25', ['2027-06-25'], '2027-07-25'],
    ['2027-06-26', [], '2027-07-25'],
    ['2026-11-01', [], '2027-02-25'],
  ])('of day 25, off on 10 February and on again on %s, does not back-fill', (day, made, next) => {
    const diary = switched(
      opened(switched(rent('2027-01-25'), false, '2027-02-10'), '2027-05-01'),
      true,
      day,
    );
    expect(daysIn(diary).slice(1)).toEqual(made);
    expect(nextDay(diary.recurring[0])).toBe(next);
  });

  test('is switched off and on by Repeat monthly on any instance', () => {
    const off = edited(rent('2027-01-25'), 0, { repeats: false }, '2027-02-10');
    expect(off.recurring).toMatchObject([{ active: false }]);
    expect(edited(off, 0, { repeats: true }, '2027-06-10').recurring).toMatchObject([
      { active: true, lastGenerated: '2027-05' },
    ]);
  });

  test('that Undo turns off again remembers what it has made since', () => {
    const before = switched(rent('2027-01-25'), false, '2027-02-10');
    const after = switched(before, true, '2027-02-24');
    expect(revert(opened(after, '2027-02-25'), { before, after }).recurring).toMatchObject([
      { active: false, lastGenerated: '2027-02' },
    ]);
  });

  test('that is deleted leaves its instances, and begun again from the first doubles none', () => {
    const made = opened(rent('2027-01-25'), '2027-03-25');
    const deleted = deleteItem(made, made.recurring[0].id);
    expect(opened(deleted, '2027-09-01').months).toBe(made.months);
    const again = opened(edited(deleted, 0, { repeats: true }, '2027-03-25'), '2027-04-25');
    expect(daysIn(again)).toEqual([...daysIn(made), '2027-04-25']);
  });
});

describe('correcting the only record of a new item', () => {
  test.each([
    ['2027-01-07', '2027-02-01', ['2027-02-01']],
    ['2027-01-07', '2026-12-25', ['2026-12-25', '2027-01-25', '2027-02-25']],
    ['2027-12-25', '2026-12-25', ['2026-12-25', '2027-01-25', '2027-02-25']],
  ])('from %s to %s leaves one instance a month, at the corrected amount', (wrong, at, days) => {
    const corrected = edited(rent(wrong, { amount: 50 }, '2027-01-07'), 0, { at, amount: 500 }, '2027-01-07');
    const later = opened(corrected, '2027-02-26');
    expect([daysIn(later), each(later, 'amount')]).toEqual([days, days.map(() => 500)]);
  });

  test('leaves alone an item that has been edited itself', () => {
    const raised = changed(rent('2027-01-07'), { amount: typedAmount('600000') }, '2027-01-07');
    const corrected = edited(raised, 0, { amount: 450_000 }, '2027-01-07');
    expect(each(opened(corrected, '2027-02-07'), 'amount')).toEqual([450_000, 600_000]);
  });
});

describe('editing a generated instance after the first record is deleted', () => {
  const TODAY = '2027-02-26';

  function createDiaryWithFebruaryInstanceOnly() {
    const diary = opened(rent('2027-01-25'), TODAY);
    const [januaryRecord] = oldestFirst(diary);
    return deleteRecord(diary, januaryRecord.id);
  }

  test('does not change the item’s amount', () => {
    const diary = edited(createDiaryWithFebruaryInstanceOnly(), 0, { amount: 1000 }, TODAY);
    expect(diary.recurring).toMatchObject([{ amount: 500_000 }]);
  });

  test('does not regenerate the deleted month', () => {
    const diary = edited(createDiaryWithFebruaryInstanceOnly(), 0, { at: '2026-12-25' }, TODAY);
    expect(daysIn(diary)).toEqual(['2026-12-25']);
  });
});

test('editing the first record of a reactivated item does not back-fill the inactive months', () => {
  const scheduledDiary = rent('2027-07-01', {}, '2027-01-07');
  const inactiveDiary = edited(scheduledDiary, 0, { at: '2027-01-01', repeats: false }, '2027-01-07');
  const reactivatedDiary = switched(inactiveDiary, true, '2027-04-10');

  const diary = edited(reactivatedDiary, 0, { memo: 'Deposit' }, '2027-04-10');

  expect(daysIn(diary)).toEqual(['2027-01-01']);
});
