import { failure, type Result } from '@/lib/basics/result';

type Archive = typeof import('@/lib/actions/archive');

/** Loads export, backup and restore, whose libraries launch does without. */
export function withArchive<T>(task: (archive: Archive) => Promise<Result<T>>): Promise<Result<T>> {
  return import('@/lib/actions/archive').then(task, () =>
    failure('This part of Spendroll could not be loaded. Open the app anew and try again.'),
  );
}
