import type { GlyphName } from '@/components/kit/Glyph';
import type { DefaultTagId } from '@/lib/diary/defaultTags';

const PURPOSE_GLYPHS: [DefaultTagId, GlyphName][] = [
  ['meal', 'silverware-fork-knife'],
  ['cafe', 'coffee'],
  ['drinks', 'glass-cocktail'],
  ['snacks', 'cookie'],
  ['delivery', 'moped'],
  ['necessities', 'paper-roll'],
  ['transport', 'bus'],
  ['taxi', 'taxi'],
  ['groceries', 'basket'],
  ['shopping', 'shopping'],
  ['health', 'pill'],
  ['leisure', 'ticket'],
  ['home', 'home'],
  ['subscriptions', 'autorenew'],
  ['gifts', 'gift'],
];

/** What stands in for the photo of a text-only record. */
export function tagGlyph(tagIds: readonly string[]): GlyphName {
  return PURPOSE_GLYPHS.find(([id]) => tagIds.includes(id))?.[1] ?? 'receipt-text';
}
