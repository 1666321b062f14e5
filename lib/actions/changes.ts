import { success, type Result } from '@/lib/basics/result';
import type { Change, Revision } from '@/lib/diary/change';
import { droppedPaths } from '@/lib/diary/files';
import { revert } from '@/lib/diary/revert';
import type { Services } from './services';

/** A saved change that can be taken back until it is let go. */
export type Undo = { takeBack(): Promise<Result<Revision>>; letGo(): void };

/** Saves a change, then clears away the files that it left unused. */
export async function changeDiary({ store, files }: Services, change: Change): Promise<Result<Revision>> {
  const saved = await store.change(change);
  void files.tidy();
  return saved;
}

/** Saves a change to records or plans, and keeps their old photos for as long as Undo is offered. */
export async function changeWithUndo(services: Services, change: Change): Promise<Result<Undo>> {
  let letGo = (): void => undefined;
  const saved = await services.store.change((before) => {
    const after = change(before);
    if (after.ok) letGo = services.files.hold(droppedPaths({ before, after: after.value }));
    return after;
  });
  if (!saved.ok) {
    letGo();
    return saved;
  }
  return success({
    letGo,
    takeBack: () => changeDiary(services, (diary) => success(revert(diary, saved.value))),
  });
}
