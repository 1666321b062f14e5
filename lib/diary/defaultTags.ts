import type { Tag, TagGroup } from './shape';

export const TAG_GROUPS: readonly TagGroup[] = ['purpose', 'context', 'means'];

export const GROUP_TITLES: Record<TagGroup, string> = {
  purpose: 'Purpose',
  context: 'Context',
  means: 'Means',
};

// By id. Ids are stored and rules read them, so they never change; names are the user's to edit.
const DEFAULT_NAMES = {
  purpose: {
    meal: 'meal',
    cafe: 'café',
    drinks: 'drinks',
    snacks: 'snacks',
    delivery: 'delivery',
    necessities: 'daily necessities',
    transport: 'transport',
    taxi: 'taxi',
    groceries: 'groceries',
    shopping: 'shopping',
    health: 'health',
    leisure: 'leisure',
    home: 'home',
    subscriptions: 'subscriptions',
    gifts: 'gifts',
  },
  context: {
    alone: 'alone',
    friends: 'with friends',
    partner: 'with a partner',
    family: 'with family',
    coworkers: 'with coworkers',
    overtime: 'overtime',
    commute: 'commute',
    weekend: 'weekend',
    treat: 'treat for myself',
  },
  means: {
    credit: 'credit card',
    debit: 'debit card',
    easypay: 'easy-pay',
    cash: 'cash',
    transfer: 'automatic transfer',
  },
} as const;

export type DefaultTagId = { [Group in TagGroup]: keyof (typeof DEFAULT_NAMES)[Group] }[TagGroup];

export function defaultTags(): Tag[] {
  return TAG_GROUPS.flatMap((group) =>
    Object.entries<string>(DEFAULT_NAMES[group]).map(([id, name], order): Tag => ({
      id,
      group,
      name,
      isDefault: true,
      hidden: false,
      order,
    })),
  );
}
