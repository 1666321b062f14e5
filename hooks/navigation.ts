import { router } from 'expo-router';
import type { Day } from '@/lib/basics/time';
import type { PhotoSource } from '@/lib/diary/shape';
import type { PickedImage } from '@/lib/ports/pictures';
import { useHandOff } from '@/lib/state/handOff';

/** How a new entry starts: on a day, like an earlier record, or from a draft. */
export type EntryParams = { day?: Day; like?: string; draft?: string };

/** A page opened by its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

// `navigate` and not `push`, so that a double tap opens one screen.
export function openEntry(
  params: EntryParams = {},
  photo?: { source: PhotoSource; image?: PickedImage },
): void {
  useHandOff.setState({ photo });
  router.navigate({ pathname: '/entry', params });
}

export function openRecord(id: string): void {
  router.navigate({ pathname: '/record/[id]', params: { id } });
}

export function openDayPhotos(day: Day): void {
  router.navigate({ pathname: '/photos', params: { day } });
}
