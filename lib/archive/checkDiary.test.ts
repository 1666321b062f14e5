import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { shiftDay } from '@/lib/basics/time';
import { withBalance } from '@/lib/diary/balances';
import { withFrontAdjusted, withPlaced } from '@/lib/diary/placements';
import { deleteRecord } from '@/lib/diary/plans/instalments';
import { catchUp } from '@/lib/diary/recurring/catchUp';
import { deleteItem } from '@/lib/diary/recurring/items';
import { revert } from '@/lib/diary/revert';
import { deletePack } from '@/lib/diary/stickers';
import { deleteTag } from '@/lib/diary/tagRemoval';
import { fullDiary } from '@/test/support/backups';
import { photo, valueOf } from '@/test/support/diaries';
import { newForm, oldestFirst, on, tryEditing, trySaving } from '@/test/support/entries';
import { checkDiary } from './checkDiary';

const fields = fc.record(
  {
    amount: fc.integer({ min: 100, max: 10 ** 12 }),
    share: fc.integer({ min: 36, max: 100 }),
    paidBack: fc.nat(1),
    months: fc.oneof(fc.constant(''), fc.integer({ min: 2, max: 36 })),
    repeats: fc.boolean(),
    tagIds: fc.constantFrom(['trip'], ['trip', 'cafe']),
    at: fc.nat(300).map((days) => shiftDay('2026-10-01', days)),
    photo: fc.boolean(),
  },
  { requiredKeys: ['amount'] },
);

function stickeredPhoto() {
  const plain = photo();
  const placed = withPlaced([], { id: randomUUID(), photoId: plain.id, stickerId: 'star' });
  return { ...plain, placements: withFrontAdjusted(placed, { right: 9, grow: 0, turn: -400 }) };
}

const typed = (step) => ({
  ...step.fields,
  ...(step.fields.photo !== undefined && { photo: step.fields.photo ? stickeredPhoto() : undefined }),
});
const picked = (diary, { pick }) => pick % oldestFirst(diary).length;
const deleting = (reach) => (diary, step) =>
  deleteRecord(diary, oldestFirst(diary)[picked(diary, step)].id, reach);

const UNDOABLE = {
  enter: (diary, step, today) => trySaving(diary, newForm(typed(step)), today).value ?? diary,
  edit: (diary, step, today) => tryEditing(diary, picked(diary, step), typed(step), today).value ?? diary,
  deleteOne: deleting('thisOne'),
  deletePlan: deleting('wholePlan'),
};
const OTHERS = {
  undo: (diary, _step, _today, last) => (last ? revert(diary, last) : diary),
  catchUp: (diary, _step, today) => catchUp(diary, on(today)),
  deleteItem: (diary) => deleteItem(diary, diary.recurring.at(-1)?.id),
  deleteTag: (diary) => valueOf(deleteTag(diary, 'trip')),
  deletePack: (diary) => deletePack(diary, 'pack'),
  overdraw: (diary, { pick }, today) =>
    withBalance(diary, { means: 'bank', currency: 'NOK' }, -pick, on(today)),
};
const ACTS = { ...UNDOABLE, ...OTHERS };

const act = fc.oneof(fc.constantFrom('enter', 'edit'), fc.constantFrom(...Object.keys(ACTS)));
const story = fc.array(fc.record({ act, fields, pick: fc.nat(), wait: fc.nat(20) }), { minLength: 15 });

test('whatever the app’s own changes make of a diary can be backed up and restored', () =>
  fc.assert(
    fc.asyncProperty(story, async (steps) => {
      let { diary } = fullDiary();
      let today = '2027-01-07';
      let last;
      for (const step of steps) {
        if (diary.months.length === 0) break;
        const before = diary;
        today = shiftDay(today, step.wait);
        diary = ACTS[step.act](diary, step, today, last);
        if (step.act in UNDOABLE) last = { before, after: diary };
        if (step.act === 'undo') last = undefined;
        expect(await checkDiary(diary, {}, Error)).toBe(diary);
      }
    }),
  ));
