import sharp from 'sharp';
import { expect, expectPicture, test } from './app';
import { jpegFile } from './photos';
import {
  centreOf,
  cutOutFile,
  dragSticker,
  editedPhoto,
  makePack,
  pinchSticker,
  placeSticker,
} from './stickers';

const storedPhoto = async (app) => (await app.storedDiary()).months[0].photos[0];
const expectNear = (value, wanted, margin) =>
  expect(Math.abs(value - wanted), `${value} for ${wanted}`).toBeLessThan(margin);

async function openEditorInNewEntry(app) {
  await app.open();
  await app.choose('Take photo', await jpegFile());
  await app.keys('4500');
  await app.tap(app.tag('café'));
  await app.tap('Stickers');
  await makePack(app, 'Shapes', [await cutOutFile(0), await cutOutFile(1)]);
}

test('a sticker placed by touch is on the same spot in the cropped thumbnail, and the photo is untouched', async ({
  app,
  page,
}) => {
  await app.open({ path: '/stickers' });
  await makePack(app, 'Shapes', [await cutOutFile()]);
  await app.tap('Back');
  const wide = await jpegFile();
  wide.buffer = await sharp(wide.buffer).resize(1200, 800).toBuffer();
  await app.addRecord({ amount: '4500', photo: wide });
  const before = await storedPhoto(app);
  const readFiles = () =>
    Promise.all([before, before.thumbnail].map(({ filePath }) => app.readFile(filePath)));
  const bytes = await readFiles();

  await app.tap(app.rows());
  await placeSticker(app, { x: 0.3, y: 0.35, scale: 3, rotation: 50 });
  await app.save();
  await page.reload();

  const { placements, ...photo } = await storedPhoto(app);
  const [{ x, y, scale, rotation }] = placements;
  expectNear(x, 0.3, 0.03);
  expectNear(y, 0.35, 0.03);
  expectNear(scale, 2, 0.15);
  expectNear(rotation, 45, 2);
  expect(photo).toEqual(before);
  expect(Buffer.concat(await readFiles()).equals(Buffer.concat(bytes))).toBe(true);

  // The square shows the middle two thirds of the photo's width.
  const sticker = app.rows().getByTestId('sticker');
  await expectPicture(sticker);
  const square = await app.rows().getByTestId('sticker-layer').boundingBox();
  const centre = await centreOf(sticker);
  expectNear(centre.x, square.x + (x - 1 / 6) * 1.5 * square.width, 0.5);
  expectNear(centre.y, square.y + y * square.height, 0.5);
  expectNear((await sticker.boundingBox()).width, 0.3 * scale * square.height * Math.SQRT2, 0.5);
});

test('a pinch works on the smallest sticker, and a drag takes the one under the finger', async ({ app }) => {
  await openEditorInNewEntry(app);
  await app.tap('Place sticker 1');
  await dragSticker(app, { x: 0.56, y: 0.85 });
  await app.tap('Place sticker 2');
  for (let step = 0; step < 7; step++) await app.tap('Smaller');
  // One finger lands on the first sticker, and neither on the second.
  await pinchSticker(app, { scale: 3 });
  await dragSticker(app, { x: 0.2, y: 1.2 }, editedPhoto(app).getByRole('radio').first());
  await app.tap('Done');
  await app.save();

  const [first, second] = (await storedPhoto(app)).placements;
  expectNear(second.scale, 0.5, 0.05);
  expectNear(second.x, 0.56, 0.02);
  expectNear(first.x, 0.2, 0.03);
  expect(first).toMatchObject({ y: 1, scale: 1 });
  expect(first.z).toBeGreaterThan(second.z);
});

test('in a wide window a mouse chooses and drags, the sticker follows it, and Escape asks', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1200, height: 800 });
  await openEditorInNewEntry(app);
  await app.tap('Place sticker 1');
  for (let step = 0; step < 7; step++) await app.tap('Move left');
  await app.tap('Place sticker 2');
  const [first, second] = await editedPhoto(app).getByRole('radio').all();
  const from = await centreOf(first);
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x, from.y - 100, { steps: 50 });
  await expect.poll(async () => (await centreOf(first)).y).toBeLessThan(from.y - 90);
  await page.mouse.up();
  await expect(first).toBeChecked();
  await second.click();
  await expect(second).toBeChecked();

  await page.keyboard.press('Escape');
  await app.tap('Discard');
  await app.save();
  expect((await storedPhoto(app)).placements).toBeUndefined();
});

test('stickers keep their transparency, and a cut file does not lose the others', async ({ app, page }) => {
  await app.open({ path: '/stickers' });
  await makePack(app, 'Shapes', [await jpegFile()]);
  const heart = await cutOutFile();
  await app.choose('Add images', [
    { ...heart, name: 'cut.png', buffer: heart.buffer.subarray(0, 20) },
    heart,
  ]);
  await expect(page.getByRole('alert')).toContainText('Added 1 of 2 images');

  const { stickers } = await app.storedDiary();
  expect(await app.listFiles('stickers')).toHaveLength(2);
  const image = sharp(await app.readFile(stickers[0].filePath));
  expect((await image.metadata()).format).toBe('png');
  expect((await image.stats()).channels[3]).toMatchObject({ min: 0, max: 255 });
});

test('the gesture libraries are fetched only when the editor opens', async ({ app, page }) => {
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.text()));
  const fetched = async () => {
    const code = (await Promise.all(scripts)).join();
    return ['PinchGestureHandler', 'useAnimatedStyle'].map((name) => code.includes(name));
  };
  await app.open();
  await app.choose('Take photo', await jpegFile());
  await expect(app.button('Stickers')).toBeEnabled();
  expect(await fetched()).toEqual([false, false]);
  await app.tap('Stickers');
  await expect(editedPhoto(app)).toBeVisible();
  expect(await fetched()).toEqual([true, true]);
});
