import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { byId } from '@/lib/basics/cached';
import type { Diary, DiaryRecord } from '@/lib/diary/shape';
import { useBrowsing } from '@/lib/state/browsing';
import { albumRecords, albumsOf, placeInAlbum, type Album } from '@/lib/views/albums';
import { useDiaryInFront } from './useSeenDiary';

export function useIsAlbumShown(): boolean {
  return useBrowsing((browsing) => browsing.isAlbumShown);
}

/** Turns the Spending tab from the Timeline to the albums, or back. */
export function toggleAlbum(): void {
  useBrowsing.setState(({ isAlbumShown }) => ({ isAlbumShown: !isAlbumShown }));
}

export function openAlbum(album: string): void {
  router.navigate({ pathname: '/album/[album]', params: { album } });
}

export function openViewer(album: string, record: string): void {
  router.navigate({ pathname: '/viewer', params: { album, record } });
}

/** There is no album once its tag or its last record has gone. */
export function useAlbum(id: string): { diary: Diary; album: Album | undefined } {
  const { diary } = useDiaryInFront();
  return { diary, album: byId(albumsOf(diary), id) };
}

type Viewing = {
  album: Album;
  place: number;
  recordAt(place: number): DiaryRecord;
  turnTo(place: number): void;
};

/** Stays with a record wherever an edit moves it. If it leaves the album, the next one takes its place. */
export function useViewing(albumId: string, firstRecordId: string | undefined): Viewing | undefined {
  const { diary, album } = useAlbum(albumId);
  const [shown, setShown] = useState({ id: firstRecordId, place: 0 });
  const found = useMemo(() => placeInAlbum(diary, albumId, shown.id), [diary, albumId, shown.id]);
  if (!album) return undefined;

  const recordAt = (place: number): DiaryRecord => albumRecords(diary, albumId, place, 1)[0]!;
  const turnTo = (place: number): void => setShown({ id: recordAt(place).id, place });
  const place = found ?? Math.min(shown.place, album.count - 1);
  if (found !== shown.place) turnTo(place);
  return { album, place, recordAt, turnTo };
}
