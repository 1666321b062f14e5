import { Paths } from 'expo-file-system';
import { NoSpaceError } from '@/lib/basics/faults';

// Android counts blocks that the app may not use.
const MARGIN_BYTES = 2_000_000;

export function freeBytes(): number | null {
  return Paths.availableDiskSpace ?? null;
}

function lacksRoomFor(bytes: number): boolean {
  const free = freeBytes();
  return free !== null && free < bytes + MARGIN_BYTES;
}

/** A full disk has no error code of its own, so it is told by the free space and by the message. */
export async function withRoomFor<T>(bytes: number, write: () => T | Promise<T>): Promise<T> {
  if (bytes > 0 && lacksRoomFor(bytes)) throw new NoSpaceError();
  try {
    return await write();
  } catch (fault) {
    throw lacksRoomFor(bytes) || /ENOSPC|no space|enough space|out of space/i.test(String(fault))
      ? new NoSpaceError()
      : fault;
  }
}
