import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import type { StoredFile } from '@/lib/diary/shape';
import { CUT_OUTS, SCENES, type Scene } from './scenes';

export type Drawing = {
  bytes: Uint8Array;
  facts: Omit<StoredFile, 'filePath'>;
  width: number;
  height: number;
};
type Pictures = { scenes: Record<Scene, { full: Drawing; small: Drawing }>; cutOuts: Drawing[] };

async function draw(image: ReturnType<typeof sharp>): Promise<Drawing> {
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  const facts = {
    size: data.length,
    crc32: crc32(data),
    sha256: createHash('sha256').update(data).digest('hex'),
  };
  return { bytes: data, facts, width: info.width, height: info.height };
}

async function drawAll(): Promise<Pictures> {
  const scenes = Object.entries(SCENES).map(async ([name, svg]) => {
    const full = await draw(sharp(Buffer.from(svg)).jpeg());
    return [name, { full, small: await draw(sharp(full.bytes).resize(400).jpeg()) }];
  });
  return {
    scenes: Object.fromEntries(await Promise.all(scenes)) as Pictures['scenes'],
    cutOuts: await Promise.all(CUT_OUTS.map((svg) => draw(sharp(Buffer.from(svg)).png()))),
  };
}

let drawn: Promise<Pictures> | undefined;

export function demoPictures(): Promise<Pictures> {
  return (drawn ??= drawAll());
}
