import * as fc from 'fast-check';
import { backToFront, frontOf, withFrontAdjusted, withInFront, withoutFront, withPlaced } from './placements';

const placed = (...ids) =>
  ids.reduce((all, id) => withPlaced(all, { id, photoId: 'photo', stickerId: 'heart' }), []);
const stacking = (placements) =>
  backToFront(placements)
    .map(({ id }) => id)
    .join('');

test('a new sticker lands in front, and does not wholly hide the one before it', () => {
  expect(placed('a', 'b')).toMatchObject([
    { x: 0.5, y: 0.5, scale: 1, rotation: 0, z: 0 },
    { x: 0.56, y: 0.56, scale: 1, rotation: 0, z: 1 },
  ]);
});

test('a chosen sticker comes to the front, and is the one that is adjusted or removed', () => {
  const chosen = withInFront(placed('a', 'b', 'c'), 'a');
  expect(stacking(chosen)).toBe('bca');
  expect(withInFront(chosen, 'a')).toBe(chosen);
  expect(withFrontAdjusted(chosen, { turn: -15 }).map(({ rotation }) => rotation)).toEqual([345, 0, 0]);
  expect(stacking(withoutFront(chosen))).toBe('bc');
});

test('a step and its opposite leave no trace', () => {
  const there = withFrontAdjusted(placed('a'), { right: 0.04, down: -0.04, grow: 1.25, turn: 15 });
  expect(withFrontAdjusted(there, { right: -0.04, down: 0.04, grow: 0.8, turn: -15 })).toEqual(placed('a'));
});

test('whatever the fingers do, the sticker stays on the photo with numbers that can be stored', () => {
  const amount = fc.oneof(fc.double({ min: -400, max: 400 }), fc.double(), fc.constantFrom(0, NaN, Infinity));
  const adjustment = fc.record(
    { right: amount, down: amount, grow: amount, turn: amount },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fc.array(adjustment), (adjustments) => {
      const { x, y, scale, rotation } = frontOf(adjustments.reduce(withFrontAdjusted, placed('a')));
      for (const [value, least, most] of [
        [x, 0, 1],
        [y, 0, 1],
        [scale, 0.25, 4],
        [rotation, 0, 359.9999],
      ]) {
        expect(value).toBeGreaterThanOrEqual(least);
        expect(value).toBeLessThanOrEqual(most);
      }
    }),
  );
});
