import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Dice = {
  chance(probability: number): boolean;
  /** A whole number, both ends included. */
  between(least: number, most: number): number;
  oneOf<Item>(items: readonly Item[]): Item;
  uuid(): string;
};

export function seededDice(seed: number): Dice {
  const generator = mersenne(seed);
  const between = (least: number, most: number): number =>
    least + Math.floor(uniformFloat64(generator) * (most - least + 1));
  const hex = (digits: number): string =>
    between(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, '0');
  return {
    between,
    chance: (probability) => uniformFloat64(generator) < probability,
    oneOf: (items) => items[between(0, items.length - 1)]!,
    uuid: () => [hex(8), hex(4), `4${hex(3)}`, `8${hex(3)}`, hex(12)].join('-'),
  };
}
