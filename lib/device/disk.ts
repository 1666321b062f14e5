import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { NoSpaceError } from '@/lib/basics/faults';
import type { Disk } from '@/lib/ports/disk';
import { freeBytes, withRoomFor } from './space';

// A File follows its own move, so each operation makes a new one.
export const fileAt = (path: string): File => new File(Paths.document, path);

/** Somewhere to move or copy a file to, neither of which makes folders. */
export function targetAt(path: string): File {
  const folder = fileAt(path).parentDirectory;
  if (!folder.exists) folder.create({ intermediates: true });
  return fileAt(path);
}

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
    // Directory.list() would block the screen while it makes an object for each of years of photos.
    return folder.exists ? readDirectoryAsync(folder.uri) : [];
  },
  readText: async (path) => fileAt(path).text(),
  // In one piece, since only a whole file is decoded natively.
  readTextInPieces: (path, take) => disk.readText(path).then(take),
  readBytes: async (path) => fileAt(path).bytes(),
  async openReader(path) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    return {
      size: fileAt(path).size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },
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
  move: (from, to) => withRoomFor(0, () => fileAt(from).move(targetAt(to), { overwrite: true })),
  async remove(path) {
    deleteIfThere(fileAt(path));
    deleteIfThere(new Directory(Paths.document, path));
  },
  freeSpace: async () => freeBytes(),
  address: async (path) => ({ uri: fileAt(path).uri, release: () => undefined }),
};
