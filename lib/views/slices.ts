import { cached } from '@/lib/basics/cached';
import { divideEvenly } from '@/lib/basics/money';
import { myAmount } from '@/lib/diary/records';
import type { DiaryRecord, Tag, TagGroup } from '@/lib/diary/shape';
import { tagsIn } from '@/lib/diary/tags';
import { sumOf } from './totals';

/** Without a tag, it holds the records that have none in the group. */
type Slice = { tag: Tag | undefined; amount: number; percent: number };

/** My amount, shared evenly among the record's tags of one group, with the remainder on the first. */
export function partsOf(record: DiaryRecord, groupTags: readonly Tag[]): Omit<Slice, 'percent'>[] {
  const own = groupTags.filter((tag) => record.tagIds.includes(tag.id));
  if (own.length < 2) return [{ tag: own[0], amount: myAmount(record) }];
  return divideEvenly(myAmount(record), own.length).map((amount, index) => ({ tag: own[index], amount }));
}

/** Whole percentages that add up to 100: those that lost most by rounding down get the rest. */
function percentages(amounts: readonly number[], total: number): number[] {
  const exact = amounts.map((amount) => (amount * 100) / total);
  const whole = exact.map(Math.floor);
  const missing = whole.reduce((rest, percent) => rest - percent, 100);
  const byLoss = [...exact.keys()].sort((a, b) => (exact[b]! % 1) - (exact[a]! % 1));
  for (const index of byLoss.slice(0, missing)) whole[index]!++;
  return whole;
}

function slice(records: readonly DiaryRecord[], groupTags: readonly Tag[]): Slice[] {
  const sums = new Map([...groupTags, undefined].map((tag) => [tag, 0]));
  for (const record of records) {
    for (const { tag, amount } of partsOf(record, groupTags)) sums.set(tag, sums.get(tag)! + amount);
  }
  const ranked = [...sums].filter(([, amount]) => amount > 0).sort(([, a], [, b]) => b - a);
  const percents = percentages(
    ranked.map(([, amount]) => amount),
    sumOf(records),
  );
  return ranked.map(([tag, amount], index) => ({ tag, amount, percent: percents[index]! }));
}

const knownSlices = cached(() => cached((): Partial<Record<TagGroup, Slice[]>> => ({})));

/** Records of one currency by their tags in a group, the largest amount first. */
export function slicesOf(records: readonly DiaryRecord[], tags: readonly Tag[], group: TagGroup): Slice[] {
  return (knownSlices(records)(tags)[group] ??= slice(records, tagsIn(tags, group)));
}
