import { NoSpaceError } from '@/lib/basics/faults';
import type { ByteWriter, Disk } from '@/lib/ports/disk';
import { blobReader } from './blobReader';

// The origin private file system can move files; TypeScript's DOM types do not say so yet.
type MovableHandle = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

async function folderAt(names: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names.filter(Boolean)) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function placeOf(path: string, create: boolean): Promise<[FileSystemDirectoryHandle, string]> {
  const names = path.split('/');
  return [await folderAt(names.slice(0, -1), create), names.at(-1) ?? ''];
}

async function handleAt(path: string, create: boolean): Promise<MovableHandle> {
  const [folder, name] = await placeOf(path, create);
  return (await folder.getFileHandle(name, { create })) as MovableHandle;
}

async function fileAt(path: string): Promise<File> {
  return (await handleAt(path, false)).getFile();
}

function ifMissing<T>(value: T): (fault: DOMException) => T {
  return (fault) => {
    if (fault.name === 'NotFoundError') return value;
    throw fault;
  };
}

function rethrowQuota(fault: DOMException): never {
  throw fault.name === 'QuotaExceededError' ? new NoSpaceError() : fault;
}

async function openStream(path: string): Promise<FileSystemWritableFileStream> {
  return (await handleAt(path, true)).createWritable();
}

async function openWriter(path: string): Promise<ByteWriter> {
  const stream = await openStream(path).catch(rethrowQuota);
  let hasFailed = false;
  return {
    write: (bytes) =>
      stream.write(bytes as BufferSource).catch((fault: DOMException) => {
        hasFailed = true;
        rethrowQuota(fault);
      }),
    // A stream that has failed has closed itself.
    close: async () => (hasFailed ? undefined : stream.close().catch(rethrowQuota)),
  };
}

async function write(path: string, chunks: readonly Uint8Array[]): Promise<void> {
  const content = new Blob([...chunks] as BlobPart[]);
  const stream = await openStream(path);
  await stream.write(content);
  await stream.close();
  if ((await fileAt(path)).size !== content.size) throw new NoSpaceError();
}

async function move(from: string, to: string): Promise<void> {
  const [handle, place] = await Promise.all([handleAt(from, false), placeOf(to, true)]);
  await handle.move(...place);
}

async function list(path: string): Promise<string[]> {
  return Array.fromAsync((await folderAt(path.split('/'), false)).keys());
}

async function readTextInPieces(path: string, take: (piece: string) => Promise<void>): Promise<void> {
  const text = (await fileAt(path)).stream().pipeThrough(new TextDecoderStream());
  await text.pipeTo(new WritableStream({ write: take }));
}

export const disk: Disk = {
  size: (path) => fileAt(path).then((file) => file.size, ifMissing(null)),
  list: (path) => list(path).catch(ifMissing([])),
  readText: async (path) => (await fileAt(path)).text(),
  readTextInPieces,
  readBytes: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
  openReader: async (path) => blobReader(await fileAt(path)),
  write: (path, chunks) => write(path, chunks).catch(rethrowQuota),
  openWriter,
  move: (from, to) => move(from, to).catch(rethrowQuota),
  remove: (path) =>
    placeOf(path, false)
      .then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
      .catch(ifMissing(undefined)),
  async freeSpace() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
  async address(path) {
    const uri = URL.createObjectURL(await fileAt(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
