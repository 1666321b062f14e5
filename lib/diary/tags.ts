import { byId } from '@/lib/basics/cached';
import { failure, success, type Result } from '@/lib/basics/result';
import { foldText, tidyText } from '@/lib/basics/text';
import { TAG_GROUPS } from './defaultTags';
import { lengthError, LIMITS } from './limits';
import type { Diary, Tag, TagGroup } from './shape';

type NamedTag = Pick<Tag, 'id' | 'group' | 'name'>;

function inTagOrder(a: Tag, b: Tag): number {
  return TAG_GROUPS.indexOf(a.group) - TAG_GROUPS.indexOf(b.group) || a.order - b.order;
}

/** A group's tags in the user's order, hidden ones included. */
export function tagsIn(tags: readonly Tag[], group: TagGroup): Tag[] {
  return tags.filter((tag) => tag.group === group).sort(inTagOrder);
}

/** The tags that still exist among `ids`: purpose, then context, then means. */
export function tagsOf(tags: readonly Tag[], ids: readonly string[]): Tag[] {
  return ids.flatMap((id) => byId(tags, id) ?? []).sort(inTagOrder);
}

/** Another tag of the group that has this name, hidden or not. */
export function namesake(tags: readonly Tag[], { id, group, name }: NamedTag): Tag | undefined {
  return tags.find((tag) => tag.id !== id && tag.group === group && foldText(tag.name) === foldText(name));
}

/** The name as it will be stored, for a new tag or a renamed one. */
function checkTagName(tags: readonly Tag[], tag: NamedTag): Result<string> {
  const name = tidyText(tag.name);
  if (name === '') return failure('Enter a name for the tag');
  const tooLong = lengthError('A tag name', name, LIMITS.tagNameLength);
  if (tooLong) return failure(tooLong);
  if (name.includes(';')) return failure('A tag name cannot hold “;”, which separates tags in exports');
  const taken = namesake(tags, tag);
  if (taken) return failure(`“${taken.name}” already exists${taken.hidden ? ' and is hidden' : ''}`);
  return success(name);
}

export function addTag(diary: Diary, tag: NamedTag): Result<Diary> {
  const name = checkTagName(diary.tags, tag);
  if (!name.ok) return name;
  const order = (tagsIn(diary.tags, tag.group).at(-1)?.order ?? -1) + 1;
  const added: Tag = { ...tag, name: name.value, isDefault: false, hidden: false, order };
  return success({ ...diary, tags: [...diary.tags, added] });
}

export function withTagFields(
  diary: Diary,
  id: string,
  fields: Partial<Pick<Tag, 'name' | 'hidden'>>,
): Diary {
  return { ...diary, tags: diary.tags.map((tag) => (tag.id === id ? { ...tag, ...fields } : tag)) };
}

export function renameTag(diary: Diary, tag: NamedTag): Result<Diary> {
  const name = checkTagName(diary.tags, tag);
  return name.ok ? success(withTagFields(diary, tag.id, { name: name.value })) : name;
}

/** Moves a tag one place up (-1) or down (1) in its group. At either end it stays. */
export function moveTag(diary: Diary, { id, group }: Pick<Tag, 'id' | 'group'>, step: -1 | 1): Diary {
  const ids = tagsIn(diary.tags, group).map((tag) => tag.id);
  const from = ids.indexOf(id);
  if (from < 0 || !ids[from + step]) return diary;
  ids.splice(from + step, 0, ...ids.splice(from, 1));
  const tags = diary.tags.map((tag) => (tag.group === group ? { ...tag, order: ids.indexOf(tag.id) } : tag));
  return { ...diary, tags };
}
