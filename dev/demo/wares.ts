import type { DefaultTagId } from '@/lib/diary/defaultTags';
import type { Scene } from './scenes';

export type Ware = {
  name?: string;
  /** In won. */
  price: number;
  hour: number;
  tagIds: DefaultTagId[];
  scene?: Scene;
  /** How often it is bought, relative to the others. */
  weight: number;
  splitAmong?: number;
};

export const WARES: Ware[] = [
  { name: 'Latte', price: 4_500, hour: 7, tagIds: ['cafe', 'alone', 'easypay'], scene: 'latte', weight: 7 },
  { name: 'Phở', price: 11_000, hour: 12, tagIds: ['meal', 'coworkers', 'debit'], scene: 'pho', weight: 4 },
  { name: 'Salad', price: 8_900, hour: 13, tagIds: ['meal', 'alone', 'credit'], scene: 'salad', weight: 3 },
  { name: 'Buns', price: 3_000, hour: 18, tagIds: ['snacks', 'commute', 'cash'], scene: 'buns', weight: 3 },
  { name: 'Bread', price: 6_500, hour: 10, tagIds: ['groceries', 'debit'], scene: 'bread', weight: 2 },
  {
    name: 'Fruit',
    price: 14_000,
    hour: 17,
    tagIds: ['groceries', 'family', 'credit'],
    scene: 'fruit',
    weight: 2,
  },
  {
    name: 'Lemonade',
    price: 5_500,
    hour: 15,
    tagIds: ['drinks', 'partner', 'easypay'],
    scene: 'lemonade',
    weight: 2,
  },
  {
    name: 'Pizza night',
    price: 60_000,
    hour: 20,
    tagIds: ['delivery', 'friends', 'credit'],
    scene: 'pizza',
    weight: 1,
    splitAmong: 3,
  },
  { price: 12_800, hour: 22, tagIds: ['taxi', 'overtime', 'credit'], weight: 1 },
  { price: 1_500, hour: 19, tagIds: ['transport', 'commute'], weight: 3 },
  { name: 'Cinema', price: 15_000, hour: 21, tagIds: ['leisure', 'friends', 'easypay'], weight: 1 },
  { name: 'Pharmacy', price: 7_200, hour: 16, tagIds: ['health', 'debit'], weight: 1 },
];
