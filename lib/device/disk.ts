import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { NoSpaceError } from '@/lib/basics/faults';
import type { Disk } from '@/lib/ports/disk';
import { freeBytes, withRoomFor } from './space';

// A File follows its own move, so each operation makes a new one.
const fileAt = (path: string): File => new File(Paths.document, path);

export function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function openEmpty(path: string): FileHandle {
  // iOS opens only a file that exists, and opening does not truncate.
  const file = fileAt(path);
  file.create({ intermediates: true, overwrite: true });
  return file.open(FileMode.WriteOnly);
}

function checkSize(path: string, size: number): void {
  if (fileAt(path).size !== size) throw new NoSpaceError();
}

export const disk: Disk = {
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  async list(path) {
    const folder = new Directory(Paths.document, path);
    if (!folder.exists) return [];
    return folder.list().flatMap((entry) => (entry instanceof File ? entry.name : []));
  },
  readText: async (path) => fileAt(path).text(),
  readBytes: async (path) => fileAt(path).bytes(),
  write(path, chunks) {
    const size = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
    return withRoomFor(size, () => {
      const handle = openEmpty(path);
      try {
        for (const chunk of chunks) handle.writeBytes(chunk);
      } finally {
        handle.close();
      }
      checkSize(path, size);
    });
  },
  async openWriter(path) {
    const handle = await withRoomFor(1, () => openEmpty(path));
    let size = 0;
    return {
      async write(bytes) {
        await withRoomFor(0, () => handle.writeBytes(bytes));
        size += bytes.length;
      },
      async close() {
        handle.close();
        checkSize(path, size);
      },
    };
  },
  move: (from, to) =>
    withRoomFor(0, async () => {
      const target = fileAt(to);
      const folder = target.parentDirectory;
      if (!folder.exists) folder.create({ intermediates: true });
      await fileAt(from).move(target, { overwrite: true });
    }),
  async remove(path) {
    deleteIfThere(fileAt(path));
    deleteIfThere(new Directory(Paths.document, path));
  },
  freeSpace: async () => freeBytes(),
  address: async (path) => ({ uri: fileAt(path).uri, release: () => undefined }),
};
