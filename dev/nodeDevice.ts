import { createHash, randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { NoSpaceError } from '@/lib/basics/faults';
import type { Device } from '@/lib/ports/device';
import type { ByteWriter, Disk } from '@/lib/ports/disk';

function withRoom<T>(write: () => T): T {
  try {
    return write();
  } catch (fault) {
    throw (fault as NodeJS.ErrnoException).code === 'ENOSPC' ? new NoSpaceError() : fault;
  }
}

/** A real folder as the app's own. Its calls block, as the phone's do. */
export function nodeDisk(root: string): Disk {
  const at = (path: string): string => join(root, path);

  function withParents(path: string): string {
    const target = at(path);
    fs.mkdirSync(dirname(target), { recursive: true });
    return target;
  }

  async function openWriter(path: string): Promise<ByteWriter> {
    const file = withRoom(() => fs.openSync(withParents(path), 'w'));
    return {
      write: async (bytes) => withRoom(() => fs.writeFileSync(file, bytes)),
      close: async () => fs.closeSync(file),
    };
  }

  return {
    size: async (path) => fs.statSync(at(path), { throwIfNoEntry: false })?.size ?? null,
    list: async (folder) => (fs.existsSync(at(folder)) ? fs.readdirSync(at(folder)) : []),
    readText: async (path) => fs.readFileSync(at(path), 'utf8'),
    readTextInPieces: async (path, take) => take(fs.readFileSync(at(path), 'utf8')),
    readBytes: async (path) => fs.readFileSync(at(path)),
    async openReader(path) {
      const file = fs.openSync(at(path), 'r');
      return {
        size: fs.fstatSync(file).size,
        async read(offset, length) {
          const bytes = Buffer.allocUnsafeSlow(length);
          return new Uint8Array(bytes.buffer, 0, fs.readSync(file, bytes, 0, length, offset));
        },
        close: () => fs.closeSync(file),
      };
    },
    async write(path, chunks) {
      const writer = await openWriter(path);
      try {
        for (const chunk of chunks) await writer.write(chunk);
      } finally {
        await writer.close();
      }
    },
    openWriter,
    async move(from, to) {
      const target = withRoom(() => withParents(to));
      // As the phone does. A rename over a file would also make ext4 flush it.
      if (fs.existsSync(target)) fs.unlinkSync(target);
      withRoom(() => fs.renameSync(at(from), target));
    },
    remove: async (path) => fs.rmSync(at(path), { recursive: true, force: true }),
    async freeSpace() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
    address: async (path) => ({ uri: pathToFileURL(at(path)).href, release: () => undefined }),
  };
}

/** Enough of a device to run the store and the archive in a folder that exists. It has no camera or screen. */
export function nodeDevice(root: string): Device {
  const parts: Partial<Device> = {
    disk: nodeDisk(root),
    now: () => new Date(),
    makeId: () => randomUUID(),
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    locale: () => ({ decimal: '.', group: ',', currency: null }),
  };
  return parts as Device;
}
