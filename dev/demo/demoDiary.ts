import { dayOf, shiftDay, type Day, type Stamp } from '@/lib/basics/time';
import { PHOTO_FOLDER, STICKER_FOLDER } from '@/lib/diary/files';
import { isScheduled, replaceRecords } from '@/lib/diary/records';
import { freshDiary, withSettings } from '@/lib/diary/settings';
import type { Diary, DiaryRecord, Photo, Purchase, Sticker, StoredFile } from '@/lib/diary/shape';
import { withCommitments } from './commitments';
import { seededDice, type Dice } from './dice';
import { demoPictures, type Drawing } from './pictures';
import type { Scene } from './scenes';
import { WARES, type Ware } from './wares';

type DemoOptions = {
  records: number;
  now: Stamp;
  seed?: number;
  /** On average. The default fits 50,000 records into ten years, and makes months equally full at any size. */
  perDay?: number;
  /** How many files each picture is spread over; Infinity gives every photo its own. */
  filesPerPicture?: number;
  /** The part of the records whose name is used only once. */
  oneOffs?: number;
  /** Adds a plan, recurring items and balances. Their records come on top of `records`. */
  commitments?: boolean;
};

export type Demo = { diary: Diary; files: Map<string, Uint8Array> };

const SHELF = WARES.flatMap((ware) => Array<Ware>(ware.weight).fill(ware));

function recordOf(ware: Ware, day: Day, dice: Dice, { now, oneOffs = 0.2 }: DemoOptions): DiaryRecord {
  const time = [ware.hour, dice.between(0, 59), dice.between(0, 59)].map((part) =>
    String(part).padStart(2, '0'),
  );
  const occurredAt = `${day}T${time.join(':')}${now.slice(19)}`;
  const createdAt = new Date(occurredAt).toISOString();
  const amount = ware.price + (dice.chance(0.3) ? 300 * dice.between(1, 5) : 0);
  return {
    id: dice.uuid(),
    amount,
    currency: dice.chance(0.01) ? 'NOK' : 'KRW',
    name: dice.chance(oneOffs) ? `${ware.name ?? 'Ride'} ${dice.between(1, 999_999)}` : ware.name,
    occurredAt,
    memo: dice.chance(0.05) ? 'The new place by the station' : undefined,
    kind: 'normal',
    splitShare: ware.splitAmong && Math.floor(amount / ware.splitAmong),
    reimbursed: 0,
    rating: dice.oneOf(['none', 'none', 'none', 'satisfied', 'satisfied', 'regretted']),
    tagIds: ware.tagIds,
    createdAt,
    updatedAt: createdAt,
  };
}

/** A made-up diary that ends at `now`. The same options always give the same diary. */
export async function demoDiary(options: DemoOptions): Promise<Demo> {
  const { records, now, seed = 1, perDay = 14, filesPerPicture = 1 } = options;
  const dice = seededDice(seed);
  const pictures = await demoPictures();
  const files = new Map<string, Uint8Array>();
  const fileNames: Partial<Record<Scene, string[]>> = {};

  function file(filePath: string, { bytes, facts }: Drawing): StoredFile {
    files.set(filePath, bytes);
    return { filePath, ...facts };
  }

  const pack = { id: dice.uuid(), name: 'Shapes', createdAt: new Date(now).toISOString() };
  const stickers = pictures.cutOuts.map((drawing): Sticker => {
    const id = dice.uuid();
    const { width, height } = drawing;
    return { id, packId: pack.id, width, height, ...file(`${STICKER_FOLDER}/${id}.png`, drawing) };
  });

  function photoOfScene(scene: Scene, takenAt: Stamp): Photo {
    const id = dice.uuid();
    const names = (fileNames[scene] ??= []);
    const name = names.length < filesPerPicture ? id : dice.oneOf(names);
    if (name === id) names.push(id);
    const { full, small } = pictures.scenes[scene];
    const spot = { x: 0.72, y: 0.26, scale: 1, rotation: 12, z: 0 };
    return {
      id,
      source: 'camera',
      takenAt,
      width: full.width,
      height: full.height,
      ...file(`${PHOTO_FOLDER}/${name}.jpg`, full),
      thumbnail: file(`${PHOTO_FOLDER}/${name}-small.jpg`, small),
      placements: dice.chance(0.08)
        ? [{ id: dice.uuid(), photoId: id, stickerId: dice.oneOf(stickers).id, ...spot }]
        : undefined,
    };
  }

  const purchases: Purchase[] = [];
  for (let day = dayOf(now); purchases.length < records; day = shiftDay(day, -1)) {
    for (let left = dice.between(perDay - 1, perDay + 1); left > 0 && purchases.length < records; left--) {
      const ware = dice.oneOf(SHELF);
      const record = recordOf(ware, day, dice, options);
      if (!isScheduled(record, now))
        purchases.push({ record, photo: ware.scene && photoOfScene(ware.scene, record.occurredAt) });
    }
  }

  const empty = {
    ...withSettings(freshDiary('KRW'), { holdHintSeen: true }),
    stickerPacks: [pack],
    stickers,
  };
  const diary = replaceRecords(empty, [], purchases);
  return { diary: options.commitments ? withCommitments(diary, now, dice) : diary, files };
}
