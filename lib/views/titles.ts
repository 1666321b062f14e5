import type { DiaryRecord, Tag } from '@/lib/diary/shape';
import { tagsOf } from '@/lib/diary/tags';

export const UNTAGGED = 'Untagged';

export function tagNames(tags: readonly Tag[], ids: readonly string[]): string[] {
  return tagsOf(tags, ids).map((tag) => tag.name);
}

/** A record's name, or its tags if it has none. */
export function titleOf(tags: readonly Tag[], record: Pick<DiaryRecord, 'name' | 'tagIds'>): string {
  return record.name || tagNames(tags, record.tagIds).join(', ') || UNTAGGED;
}

/** The tags that tell a record from others of the same name, or nothing if it has no namesake. */
export function distinction(
  tags: readonly Tag[],
  record: DiaryRecord,
  among: readonly DiaryRecord[],
): string {
  const name = record.name?.toLowerCase();
  const namesakes = among.filter((other) => name && other !== record && other.name?.toLowerCase() === name);
  if (namesakes.length === 0) return '';
  const own = record.tagIds.filter((id) => !namesakes.every((other) => other.tagIds.includes(id)));
  return tagNames(tags, own.length > 0 ? own : record.tagIds).join(', ');
}
