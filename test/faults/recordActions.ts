// An action gives the facts that it should leave and a way to run it, or nothing when it does not apply.
import { changeDiary, changeWithUndo } from '@/lib/actions/changes';
import { logAgain, saveEntry } from '@/lib/actions/entries';
import { typedAmount } from '@/lib/basics/amountInput';
import { success } from '@/lib/basics/result';
import { dayOf, shiftDay, stampAt } from '@/lib/basics/time';
import { checkEntry } from '@/lib/diary/entry/check';
import { resumedEntry } from '@/lib/diary/entry/draft';
import { entryForEdit } from '@/lib/diary/entry/reopen';
import { blankEntry } from '@/lib/diary/entry/values';
import { withPlaced } from '@/lib/diary/placements';
import { deleteRecord } from '@/lib/diary/plans/instalments';
import { rateRecord } from '@/lib/diary/rating';
import { findRecord } from '@/lib/diary/records';
import { EN_US } from '@/test/support/diaries';
import { takePhoto } from '@/test/support/services';
import { forgetting, keyOf } from './ledger';

const anyAmount = (dice) => typedAmount(String(dice.between(50, 99_999)));

function anyRecord({ services, ledger, dice }) {
  const records = services.store
    .list()
    .filter((record) => record.kind !== 'recurringInstance' || record.memo);
  const record = records.length > 0 && dice.oneOf(records);
  return record ? { record, key: keyOf(record), total: ledger[`${keyOf(record)} amount`] } : {};
}

function newForm({ services, dice, now }) {
  const id = dice.uuid();
  const unique = `#${id.slice(0, 8)}`;
  const kind = dice.oneOf([
    { name: dice.oneOf(['Latte', ' latte', '']), tagIds: ['cafe'] },
    { name: unique },
    { name: unique, share: typedAmount('40'), paidBack: typedAmount('5') },
    dice.oneOf([
      { name: unique, months: String(dice.between(2, 4)) },
      { name: unique, repeats: true },
    ]),
  ]);
  return {
    ...blankEntry(id, 'KRW', stampAt(shiftDay(dayOf(now), dice.between(-45, 5)), '12:00')),
    amount: anyAmount(dice),
    tagIds: [dice.oneOf(services.store.diary().tags.slice(-4)).id],
    memo: '커피 "phở"\n',
    ...kind,
  };
}

function factsOf({ fields, months, repeats, isEdit }, hasPhoto) {
  const key = keyOf(fields);
  return {
    ...(!isEdit && forgetting(key)),
    [`${key} amount`]: fields.amount,
    [`${key} photo`]: hasPhoto || undefined,
    [`${key} date`]: months ? undefined : fields.occurredAt,
    ...(repeats && !isEdit && { [`item ${key}`]: true }),
  };
}

/** Takes a photo, puts a sticker on it if there is one, and hands it to `keep`. */
async function withNewPhoto({ services, dice }, keep) {
  const { result, release } = await takePhoto(services);
  const [sticker] = services.store.diary().stickers;
  const placed = (photo) => withPlaced([], { id: dice.uuid(), photoId: photo.id, stickerId: sticker.id });
  const outcome = result.ok
    ? await keep({ ...result.value, placements: sticker && placed(result.value) })
    : result;
  release();
  return outcome;
}

function saving(world, values, takesPhoto) {
  const entry = checkEntry(values, EN_US);
  // The form refuses it, as it does a total below a plan's past payments.
  if (!entry.ok) return undefined;
  const save = (photo) => saveEntry(world.services, { ...entry.value, photo });
  return {
    facts: factsOf(entry.value, takesPhoto || !!values.photo),
    run: () => (takesPhoto ? withNewPhoto(world, save) : save(values.photo)),
  };
}

export const RECORD_ACTIONS = {
  add: (world) => saving(world, newForm(world), false),
  addWithPhoto: (world) => saving(world, newForm(world), true),

  edit(world) {
    const { services, dice, now } = world;
    const { record } = anyRecord(world);
    if (!record) return undefined;
    const values = { ...entryForEdit(services.store.diary(), record, dayOf(now)), amount: anyAmount(dice) };
    const other = dice.oneOf([{}, { photo: undefined }, { occurredAt: now }]);
    return saving(world, { ...values, ...other }, dice.chance(0.3));
  },

  leaveDraft(world) {
    const keep = async (photo) =>
      success(await world.services.drafts.keep({ values: { ...newForm(world), photo } }));
    return world.services.drafts.all().length < 3 && { facts: {}, run: () => withNewPhoto(world, keep) };
  },

  finishDraft(world) {
    const { drafts, store } = world.services;
    const draft = drafts.all().find(({ values }) => !findRecord(store.diary(), values.id));
    const action = draft && saving(world, { ...resumedEntry(store.diary(), draft), tagIds: ['meal'] }, false);
    const discard = async (saved) => (saved.ok && (await drafts.discard(draft.values.id)), saved);
    return action && { ...action, run: () => action.run().then(discard) };
  },

  sameAgain({ services, dice, now }) {
    const [template] = services.store.templates(now);
    const id = dice.uuid();
    const facts =
      template &&
      factsOf({ fields: { id, amount: template.last.amount, occurredAt: now } }, !!template.photo);
    return template && { facts, run: () => logAgain(services, template, id) };
  },

  remove(world) {
    const { record, key, total } = anyRecord(world);
    if (!record) return undefined;
    const reach = world.dice.oneOf(['thisOne', 'wholePlan']);
    const left = reach === 'thisOne' ? total - record.amount : 0;
    return {
      facts: left > 0 ? { [`${key} amount`]: left } : forgetting(key),
      run: () => changeWithUndo(world.services, (diary) => success(deleteRecord(diary, record.id, reach))),
    };
  },

  rate(world) {
    const { services, dice } = world;
    const { record, key } = anyRecord(world);
    const rating = dice.oneOf(['satisfied', 'regretted']);
    const run = () => changeDiary(services, (diary) => rateRecord(diary, record.id, rating, services.device));
    return record?.kind === 'normal' && { facts: { [`${key} rating`]: rating }, run };
  },

  undo: ({ undo }) => undo && { facts: undo.facts, run: undo.takeBack },
};
