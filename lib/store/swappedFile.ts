import type { Disk } from '@/lib/ports/disk';

// The phone cannot replace a file in one step, so a file that matters lives under three names.
export const tempOf = (path: string): string => `${path}.tmp`;
const previousOf = (path: string): string => `${path}.prev`;

/** Where a whole copy may be after a stop at any moment, in the order in which to try them. */
export function generationsOf(path: string): string[] {
  return [path, tempOf(path), previousOf(path)];
}

async function rollBack(disk: Disk, path: string): Promise<void> {
  try {
    const isMovedAway = (await disk.size(path)) === null && (await disk.size(previousOf(path))) !== null;
    if (isMovedAway) await disk.move(previousOf(path), path);
  } finally {
    await disk.remove(tempOf(path));
  }
}

/** Replaces a file so that a stop at any step leaves the old one or the new one, whole. */
export async function writeSwapped(disk: Disk, path: string, chunks: readonly Uint8Array[]): Promise<void> {
  try {
    await disk.write(tempOf(path), chunks);
    if ((await disk.size(path)) !== null) await disk.move(path, previousOf(path));
    await disk.move(tempOf(path), path);
  } catch (fault) {
    // The first fault is the one to report, and start-up mends what a failed roll-back leaves.
    await rollBack(disk, path).catch(() => undefined);
    throw fault;
  }
}
