import sharp from 'sharp';
import { CUT_OUTS } from '@/dev/demo/scenes';
import { expect } from './app';

const STEPS = 40;

/** A drawn PNG with a transparent ground, for a file chooser: 0 is a heart, 1 a star and 2 a sparkle. */
export async function cutOutFile(index = 0) {
  const buffer = await sharp(Buffer.from(CUT_OUTS[index])).png().toBuffer();
  return { name: `cut-out-${index}.png`, mimeType: 'image/png', buffer };
}

/** Makes a pack of these images, on Sticker Packs or in the editor. */
export async function makePack(app, name, files) {
  await app.tap('New pack');
  await app.field('Pack name').fill(name);
  await app.tap('Create');
  await expect(app.page.getByRole('radio', { name, exact: true })).toBeChecked();
  await app.choose('Add images', files);
  const tiles = app.page.getByRole('button', { name: /^(Place|Delete) sticker \d/ });
  await expect(tiles).toHaveCount(files.length);
}

export const editedPhoto = (app) => app.page.getByRole('radiogroup', { name: 'Stickers on the photo' });
export const chosenSticker = (app) => editedPhoto(app).getByRole('radio', { checked: true });

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touches. `fingersAt` gives their points for each part of the way, from 0 to 1. */
async function touch(page, fingersAt) {
  const session = await page.context().newCDPSession(page);
  const send = (type, fingers) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map((finger, id) => ({ ...finger, id })),
    });
  await send('touchStart', fingersAt(0));
  for (let step = 1; step <= STEPS; step++) await send('touchMove', fingersAt(step / STEPS));
  await send('touchEnd', []);
  await session.detach();
}

/** Drags a sticker with one finger to a spot of the photo. It ends a few pixels short, as under a real one. */
export async function dragSticker(app, { x, y }, sticker = chosenSticker(app)) {
  const from = await centreOf(sticker);
  const photo = await editedPhoto(app).boundingBox();
  const right = photo.x + x * photo.width - from.x;
  const down = photo.y + y * photo.height - from.y;
  await touch(app.page, (part) => [{ x: from.x + right * part, y: from.y + down * part }]);
}

/**
 * Two fingers on either side of the chosen sticker spread by a factor and turn by degrees, clockwise.
 * The sticker follows once the gesture is recognised: after about 45 px of spreading and 5° of turning.
 */
export async function pinchSticker(app, { scale = 1, rotation = 0, span = 100 }) {
  const { x, y } = await centreOf(chosenSticker(app));
  await touch(app.page, (part) => {
    const reach = (span / 2) * (1 + (scale - 1) * part);
    const angle = ((90 + rotation * part) * Math.PI) / 180;
    return [-reach, reach].map((way) => ({ x: x + way * Math.cos(angle), y: y + way * Math.sin(angle) }));
  });
}

/** From Record Entry with a photo: places the first pack's first sticker by gestures, and comes back. */
export async function placeSticker(app, { x = 0.3, y = 0.35, scale = 2.2, rotation = 45 } = {}) {
  await app.tap('Stickers');
  await app.tap('Place sticker 1');
  await pinchSticker(app, { scale, rotation });
  await dragSticker(app, { x, y });
  await app.tap('Done');
  await expect(editedPhoto(app)).toBeHidden();
}
