import * as fc from 'fast-check';
import { PACKS, placement } from '@/test/support/stickers';
import { photoBox, placementAt, stickerBox } from './stickerLayout';

const PHOTO = { width: 1600, height: 1200 };
const [heart, , banner] = PACKS.stickers;

test('a photo is centred in its frame, cropped or whole', () => {
  const frame = { width: 60, height: 60 };
  expect(photoBox(PHOTO, frame, 'cover')).toEqual({ left: -10, top: 0, width: 80, height: 60 });
  expect(photoBox(PHOTO, frame, 'contain')).toEqual({ left: 0, top: 7.5, width: 60, height: 45 });
});

test('a sticker keeps its shape, around its centre', () => {
  const spot = placement('any', { x: 0.25, y: 0.5, scale: 2 });
  expect(stickerBox(spot, heart, PHOTO)).toEqual({ left: 40, top: 240, width: 720, height: 720 });
  expect(stickerBox(spot, banner, PHOTO)).toEqual({ left: 40, top: 510, width: 720, height: 180 });
});

test('a sticker covers the same pixels of the photo in any frame', () => {
  const side = fc.integer({ min: 1, max: 1600 });
  const size = fc.record({ width: side, height: side });
  const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  const spot = fc.record({ x: between(0, 1), y: between(0, 1), scale: between(0.25, 4) });
  fc.assert(
    fc.property(
      size,
      size,
      size,
      spot,
      fc.constantFrom('cover', 'contain'),
      (photo, sticker, frame, placed, fit) => {
        const shown = photoBox(photo, frame, fit);
        const inFrame = stickerBox(placed, sticker, shown);
        for (const [edge, pixels] of Object.entries(stickerBox(placed, sticker, photo)))
          expect((inFrame[edge] * photo.width) / shown.width).toBeCloseTo(pixels, 5);
      },
    ),
  );
});

describe('the sticker under a finger', () => {
  // The photo's middle is at 200, 250 of the frame, and a sticker's longer side is 90.
  const shown = photoBox(PHOTO, { width: 400, height: 500 }, 'contain');
  const under = (placements, x, y) =>
    placementAt({ placements, stickers: PACKS.stickers, shown }, { x, y }, 44)?.stickerId;

  test('is the frontmost', () => {
    const placements = [placement('star', { z: 1 }), placement('heart', { scale: 2 })];
    expect([200, 260, 300].map((x) => under(placements, x, 250))).toEqual(['star', 'heart', undefined]);
  });

  test('is found where it has been turned to', () => {
    const turned = [placement('banner', { scale: 2, rotation: 45 })];
    expect([under(turned, 250, 300), under(turned, 250, 200)]).toEqual(['banner', undefined]);
  });

  test('is as large as a thumb, however small it is drawn', () => {
    const tiny = [placement('heart', { scale: 0.25 })];
    expect([under(tiny, 221, 250), under(tiny, 223, 250)]).toEqual(['heart', undefined]);
  });
});
