import { cached } from '@/lib/basics/cached';
import { TAG_GROUPS } from '@/lib/diary/defaultTags';
import { photoOf } from '@/lib/diary/records';
import type { Diary, DiaryRecord, MonthPage, Photo, TagGroup } from '@/lib/diary/shape';
import { tagsIn } from '@/lib/diary/tags';
import { UNTAGGED } from './titles';

/** The records of a tag, under the tag's id, or those that have no tag at all. */
export type Album = { id: string; name: string; group?: TagGroup; count: number; cover?: Photo };

type Tally = { count: number; pictured: DiaryRecord | undefined };

const UNTAGGED_ID = 'untagged';

const albumIdsOf = ({ tagIds }: DiaryRecord): readonly string[] =>
  tagIds.length > 0 ? tagIds : [UNTAGGED_ID];

// The one pass over every record of the diary, so it only counts. Lists are made for the months in view.
const talliesOf = cached((page: MonthPage): ReadonlyMap<string, Tally> => {
  const tallies = new Map<string, Tally>();
  for (const record of page.records) {
    for (const id of albumIdsOf(record)) {
      let tally = tallies.get(id);
      if (!tally) tallies.set(id, (tally = { count: 0, pictured: undefined }));
      tally.count++;
      if (!tally.pictured && record.photoId) tally.pictured = record;
    }
  }
  return tallies;
});

/** Every album that holds a record, in tag order, with its newest photo as the cover. */
export const albumsOf = cached((diary: Diary): readonly Album[] => {
  const tallies = diary.months.map(talliesOf);
  const tags = TAG_GROUPS.flatMap((group) => tagsIn(diary.tags, group));
  return [...tags, { id: UNTAGGED_ID, name: UNTAGGED, group: undefined }].flatMap(({ id, name, group }) => {
    const count = tallies.reduce((sum, month) => sum + (month.get(id)?.count ?? 0), 0);
    const pictured = tallies.find((month) => month.get(id)?.pictured)?.get(id)?.pictured;
    return count > 0 ? { id, name, group, count, cover: pictured && photoOf(diary, pictured) } : [];
  });
});

function recordsIn(page: MonthPage, albumId: string): DiaryRecord[] {
  if (!talliesOf(page).has(albumId)) return [];
  return page.records.filter((record) => albumIdsOf(record).includes(albumId));
}

/** Up to `count` of an album's records, newest first, from a place on. Other months are passed over unread. */
export function albumRecords(diary: Diary, albumId: string, place: number, count: number): DiaryRecord[] {
  const found: DiaryRecord[] = [];
  let toPass = place;
  for (const page of diary.months) {
    if (found.length === count) break;
    const inPage = talliesOf(page).get(albumId)?.count ?? 0;
    if (inPage > toPass) found.push(...recordsIn(page, albumId).slice(toPass, toPass + count - found.length));
    toPass = Math.max(0, toPass - inPage);
  }
  return found;
}

/** Counted from 0, or undefined if the record is not in the album. */
export function placeInAlbum(
  diary: Diary,
  albumId: string,
  recordId: string | undefined,
): number | undefined {
  let passed = 0;
  for (const page of diary.months) {
    const records = recordsIn(page, albumId);
    const index = records.findIndex((record) => record.id === recordId);
    if (index >= 0) return passed + index;
    passed += records.length;
  }
  return undefined;
}
