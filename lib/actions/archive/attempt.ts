import { Refusal } from '@/lib/archive/refusal';
import { failureFrom } from '@/lib/basics/faults';
import { failure, success, type Result } from '@/lib/basics/result';
import type { Disk } from '@/lib/ports/disk';

/** Runs a task, and turns whatever it throws into words for the user. */
export function attempt<T>(otherwise: string, task: () => Promise<T>): Promise<Result<T>> {
  return task().then(success, (fault: unknown) =>
    fault instanceof Refusal ? failure(fault.message) : failureFrom(fault, otherwise),
  );
}

/** A temporary folder that cannot be removed now goes at the next launch. */
export function clearAway(disk: Disk, folder: string): Promise<void> {
  return disk.remove(folder).catch(() => undefined);
}
