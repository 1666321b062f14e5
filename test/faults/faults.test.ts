// Long random runs of every action on the native adapters, with faults, against a ledger of what was confirmed.
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Platform } from 'react-native';
import { seededDice } from '@/dev/demo/dice';
import { checkDiary } from '@/lib/archive/checkDiary';
import { imagesOf } from '@/lib/archive/images';
import { stampOf } from '@/lib/basics/time';
import { documentFiles, phone, readDocument } from '@/test/doubles/phone';
import { documentBytes } from '@/test/support/backups';
import { setTimeZone } from '@/test/support/clock';
import { breakDiskAt, settle, startServices } from '@/test/support/services';
import { amended, ledgerOf } from './ledger';
import { OTHER_ACTIONS } from './otherActions';
import { RECORD_ACTIONS } from './recordActions';

// SPENDROLL_ACTIONS=100000 makes the long run.
const ACTIONS_IN_ALL = Number(process.env.SPENDROLL_ACTIONS ?? 2000);
const ACTIONS_IN_A_RUN = 500;
const SEEDS = Array.from({ length: ACTIONS_IN_ALL / ACTIONS_IN_A_RUN }, (_, index) => index + 1);

const ACTIONS = [RECORD_ACTIONS, RECORD_ACTIONS, OTHER_ACTIONS].flatMap(Object.entries);
const ZONES = ['Asia/Seoul', 'America/Mexico_City', 'Europe/Oslo', 'Pacific/Kiritimati', 'Asia/Kathmandu'];
const HOUR_MS = 3_600_000;

function namedImages({ store, drafts }) {
  const drafted = drafts.all().flatMap(({ values: { photo } }) => (photo ? [photo, photo.thumbnail] : []));
  return [...imagesOf(store.diary()).values(), ...drafted];
}

function expectImagesWhole(images) {
  const hashOf = (path) => createHash('sha256').update(documentBytes(path)).digest('hex');
  expect(images.filter(({ filePath, sha256 }) => hashOf(filePath) !== sha256)).toEqual([]);
}

/** Kills the app and starts it again. What it then holds must be one of `ledgers`. */
async function restart(world, ledgers) {
  const death = breakDiskAt(0, 'stop');
  await settle();
  death.lift();
  Object.assign(world, { services: await startServices(), undo: undefined });
  const diary = world.services.store.diary();
  world.ledger = ledgers.find((ledger) => isDeepStrictEqual(ledger, ledgerOf(diary))) ?? ledgers[0];

  await checkDiary(diary, {}, (flaw) => new Error(flaw));
  await world.services.files.sweep();
  const named = new Set(namedImages(world.services).map(({ filePath }) => filePath));
  const stray = /^(photos|stickers)\/|damaged/;
  expect(documentFiles().filter((path) => stray.test(path) && !named.has(path))).toEqual([]);
}

/** As the notice does: a new Undo ends the old one, and so do using it and a restore. */
function followUndo(world, name, { facts }, result) {
  const isOffered = !!result.value?.takeBack;
  if (isOffered || name === 'undo' || name === 'restore') {
    world.undo?.letGo();
    const before = Object.fromEntries(Object.keys(facts).map((key) => [key, world.ledger[key]]));
    world.undo = isOffered ? { ...result.value, facts: before } : undefined;
  }
}

async function perform(world, name, action) {
  const { dice } = world;
  const mishap = dice.chance(0.25) && dice.oneOf(['stop', 'fault', 'fullDisk']);
  const step = dice.between(0, dice.oneOf([8, 30, 90]));
  const trap = ['stop', 'fault'].includes(mishap) && breakDiskAt(step, mishap);
  // The system does not always know that the disk is full.
  if (mishap === 'fullDisk')
    Object.assign(phone, { room: step * 500, reportedRoom: dice.oneOf([undefined, null]) });

  const result = await action.run();
  // Otherwise the clearing away that follows a change runs on into the next action.
  if (mishap) await settle();
  const after = amended(world.ledger, action.facts);
  if (!mishap) expect(result.reason).toBeUndefined();
  if (mishap === 'fullDisk' && phone.reportedRoom !== null && !result.ok)
    expect(result.reason).toMatch(/Not enough space/);
  if (result.ok) followUndo(world, name, action, result);
  if (result.ok) world.ledger = after;
  // One image of two was added, and the message says so.
  if (/^Added 1 of 2/.test(result.reason)) world.ledger[Object.keys(action.facts)[0]]++;

  Object.assign(phone, { room: 50e9, reportedRoom: undefined });
  if (mishap === 'stop') await restart(world, [world.ledger, after]);
  else if (trap) trap.lift();
  else if (dice.chance(0.03)) await restart(world, [world.ledger]);
}

test.each(SEEDS)('run %i loses nothing that was confirmed', async (seed) => {
  Platform.OS = seed % 2 ? 'ios' : 'android';
  const dice = seededDice(seed);
  const services = await startServices();
  const world = { dice, services, ledger: ledgerOf(services.store.diary()) };
  const history = [];

  while (history.length < ACTIONS_IN_A_RUN) {
    if (dice.chance(0.05)) setTimeZone(dice.oneOf(ZONES));
    if (dice.chance(0.1)) jest.setSystemTime(Date.now() + dice.between(-48, 240) * HOUR_MS);
    world.now = stampOf(new Date());
    const [name, prepare] = dice.oneOf(ACTIONS);
    const action = prepare(world);
    if (!action) continue;
    history.push(name);
    await perform(world, name, action);

    const after = `${history.length}: ${history.slice(-6)}`;
    expect({ after, ...ledgerOf(world.services.store.diary()) }).toEqual({ after, ...world.ledger });
    expectImagesWhole(namedImages(world.services));
    // Start-up may fall back on the previous file, so its photos must be there too.
    const previous = readDocument('database.json.prev');
    if (previous) expectImagesWhole([...imagesOf(JSON.parse(previous)).values()]);
  }
  await restart(world, [world.ledger]);
  expect(ledgerOf(world.services.store.diary())).toEqual(world.ledger);
});
