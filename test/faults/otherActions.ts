import { createBackup } from '@/lib/actions/archive';
import { changeDiary, changeWithUndo } from '@/lib/actions/changes';
import { importStickers } from '@/lib/actions/importStickers';
import { success } from '@/lib/basics/result';
import { withBalance } from '@/lib/diary/balances';
import { catchUp } from '@/lib/diary/recurring/catchUp';
import { deleteItem, setItemActive } from '@/lib/diary/recurring/items';
import { addPack, deletePack } from '@/lib/diary/stickers';
import { deleteTag } from '@/lib/diary/tagRemoval';
import { addTag, withTagFields } from '@/lib/diary/tags';
import { phone } from '@/test/doubles/phone';
import { documentBytes, restore } from '@/test/support/backups';
import { valueOf } from '@/test/support/diaries';

const changing = ({ services }, facts, change) => ({
  facts,
  run: () => changeDiary(services, (diary) => change(diary, services.device)),
});

function anyOf({ services, dice }, list, isWanted = () => true) {
  const items = services.store.diary()[list].filter(isWanted);
  return items.length > 0 ? dice.oneOf(items) : undefined;
}

export const OTHER_ACTIONS = {
  addTag(world) {
    const id = world.dice.uuid();
    const tag = { id, group: 'context', name: id.slice(0, 8) };
    return changing(world, { [`${id} tag`]: 'shown' }, (diary) => addTag(diary, tag));
  },

  hideTag(world) {
    const { id, hidden } = anyOf(world, 'tags');
    const hide = (diary) => success(withTagFields(diary, id, { hidden: !hidden }));
    return changing(world, { [`${id} tag`]: hidden ? 'shown' : 'hidden' }, hide);
  },

  deleteTag(world) {
    const tag = anyOf(world, 'tags', ({ isDefault }) => !isDefault);
    return tag && changing(world, { [`${tag.id} tag`]: undefined }, (diary) => deleteTag(diary, tag.id));
  },

  addPack(world) {
    const name = world.dice.uuid().slice(0, 8);
    return changing(world, { [`pack ${name}`]: 0 }, (diary, moment) => addPack(diary, name, moment));
  },

  addStickers(world) {
    const pack = anyOf(world, 'stickerPacks');
    async function run() {
      phone.picks.push([{}, {}]);
      const images = valueOf(await world.services.device.picker.chooseImages({ multiple: true }));
      return importStickers(world.services, pack.id, images);
    }
    return pack && { facts: { [`pack ${pack.name}`]: world.ledger[`pack ${pack.name}`] + 2 }, run };
  },

  deletePack(world) {
    const pack = anyOf(world, 'stickerPacks');
    const remove = (diary) => success(deletePack(diary, pack.id));
    return pack && changing(world, { [`pack ${pack.name}`]: undefined }, remove);
  },

  catchUp: (world) => changing(world, {}, (diary, moment) => success(catchUp(diary, moment))),

  switchItem(world) {
    const item = anyOf(world, 'recurring');
    const toggle = (diary, moment) => success(setItemActive(diary, item.id, !item.active, moment));
    return item && changing(world, { [`item ${item.name}`]: !item.active }, toggle);
  },

  deleteItem(world) {
    const item = anyOf(world, 'recurring');
    const run = () => changeWithUndo(world.services, (diary) => success(deleteItem(diary, item.id)));
    return item && { facts: { [`item ${item.name}`]: undefined }, run };
  },

  setBalance(world) {
    const amount = world.dice.between(-1000, 1000);
    const set = (diary, moment) =>
      success(withBalance(diary, { means: 'bank', currency: 'KRW' }, amount, moment));
    return changing(world, { 'balance bank': amount }, set);
  },

  backUp: (world) => ({
    facts: {},
    async run() {
      const made = await createBackup(world.services);
      if (made.ok) world.backup = { zip: documentBytes(made.value.path), ledger: world.ledger };
      return made;
    },
  }),

  restore({ services, backup, ledger }) {
    const cleared = Object.fromEntries(Object.keys(ledger).map((key) => [key, undefined]));
    return backup && { facts: { ...cleared, ...backup.ledger }, run: () => restore(services, backup.zip) };
  },
};
