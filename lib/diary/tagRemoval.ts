import { byId } from '@/lib/basics/cached';
import { failure, success, type Result } from '@/lib/basics/result';
import { withLivingTags } from './references';
import type { Diary } from './shape';

type Tagged = { tagIds: readonly string[] };

/** Deletes a tag with its links. A month that never used it stays the same object, so its caches last. */
export function deleteTag(diary: Diary, id: string): Result<Diary> {
  const tag = byId(diary.tags, id);
  if (!tag) return success(diary);
  if (tag.isDefault) return failure('A default tag can be hidden, but not deleted.');

  const rest = { ...diary, tags: diary.tags.filter((other) => other !== tag) };
  const hasTag = (item: Tagged): boolean => item.tagIds.includes(id);
  const unlink = <Item extends Tagged>(items: readonly Item[]): readonly Item[] =>
    items.some(hasTag) ? items.map((item) => (hasTag(item) ? withLivingTags(rest, item) : item)) : items;

  const months = diary.months.map((page) => {
    const records = unlink(page.records);
    return records === page.records ? page : { ...page, records };
  });
  return success({ ...rest, recurring: unlink(diary.recurring), months });
}
