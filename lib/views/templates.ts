import { foldText } from '@/lib/basics/text';
import type { Stamp } from '@/lib/basics/time';
import { isScheduled, photoOf } from '@/lib/diary/records';
import type { Diary, DiaryRecord, Photo, Template } from '@/lib/diary/shape';
import { habitKey, habitsOf, latestFirst, type Habit } from './habits';

const MIN_COUNT = 2;
const MAX_TEMPLATES = 10;
const MAX_SUGGESTIONS = 5;

type Standing = { habit: Habit; count: number; last: DiaryRecord };

function standingOf(habit: Habit, now: Stamp): Standing | undefined {
  const index = habit.members.findIndex((record) => !isScheduled(record, now));
  const last = habit.members[index];
  return last && { habit, count: habit.members.length - index, last };
}

function findNewestPhoto(diary: Diary, habit: Habit, startIndex: number): Photo | undefined {
  // Avoids a scan of all members, which grows with the diary.
  if (habit.photoCount === 0) return undefined;
  const record = habit.members.find((member, index) => index >= startIndex && member.photoId);
  return record && photoOf(diary, record);
}

function toTemplate(diary: Diary, { habit, count, last }: Standing): Template {
  const scheduledCount = habit.members.length - count;
  const photo = findNewestPhoto(diary, habit, scheduledCount);
  return { key: habit.key, count, last, original: last, photo };
}

function topTemplates(
  diary: Diary,
  habits: Iterable<Habit>,
  now: Stamp,
  { minCount, most }: { minCount: number; most: number },
): Template[] {
  const top: Standing[] = [];
  for (const habit of habits) {
    const needed = top[most - 1]?.count ?? minCount;
    const standing = habit.members.length >= needed && standingOf(habit, now);
    if (!standing || standing.count < needed) continue;
    const ahead = top.findLastIndex(
      ({ count, last }) => (standing.count - count || latestFirst(last, standing.last)) <= 0,
    );
    top.splice(ahead + 1, 0, standing);
    top.splice(most);
  }
  return top.map((standing) => toTemplate(diary, standing));
}

/** The most frequent purchases, by count and then by recency. */
export function templatesOf(diary: Diary, now: Stamp): Template[] {
  return topTemplates(diary, habitsOf(diary).repeated, now, { minCount: MIN_COUNT, most: MAX_TEMPLATES });
}

/** Earlier purchases in whose name a word starts with `typed`, even those bought only once. */
export function suggestionsFor(diary: Diary, typed: string, now: Stamp): Template[] {
  const wanted = foldText(typed);
  if (wanted === '') return [];
  const laterWord = ` ${wanted}`;
  const matches = [...habitsOf(diary).byKey.values()].filter(
    ({ foldedName }) => foldedName.startsWith(wanted) || foldedName.includes(laterWord),
  );
  return topTemplates(diary, matches, now, { minCount: 1, most: MAX_SUGGESTIONS });
}

/** "Same again" from any one record. */
export function templateFrom(diary: Diary, record: DiaryRecord, now: Stamp): Template {
  const key = habitKey(record);
  const habit = habitsOf(diary).byKey.get(key);
  const standing = habit && standingOf(habit, now);
  const usual = standing ? toTemplate(diary, standing) : { key, count: 1, last: record, photo: undefined };
  return { ...usual, original: record, photo: photoOf(diary, record) ?? usual.photo };
}
