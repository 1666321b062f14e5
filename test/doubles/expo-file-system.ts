// expo-file-system 57 over the imaginary phone, with the traps of the real one.
import { posix } from 'node:path';
import { Platform } from 'react-native';
import { CACHE, phone } from './phone';

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w' };

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

function join(parts) {
  const uri = parts.map((part) => part.uri ?? part).join('/');
  if (uri.startsWith('file://')) return `file://${posix.resolve(uri.slice('file://'.length))}`;
  if (Platform.OS === 'ios') throw new Error(`${uri} is not a file URL`);
  return uri;
}

function contentOf(uri) {
  if (!phone.files.has(uri)) throw new Error(`${uri} does not exist`);
  return phone.files.get(uri);
}

function needParent(uri) {
  if (!phone.folders.has(parentOf(uri))) throw new Error(`The folder of ${uri} does not exist`);
}

function unlink(uri) {
  phone.beforeDiskStep('delete', uri);
  phone.room += contentOf(uri).length;
  phone.files.delete(uri);
}

function writeAt(uri, offset, bytes) {
  const old = contentOf(uri);
  const fitting = bytes.subarray(0, Math.max(0, old.length - offset) + phone.room);
  const content = new Uint8Array(Math.max(old.length, offset + fitting.length));
  content.set(old);
  content.set(fitting, offset);
  phone.room -= content.length - old.length;
  phone.files.set(uri, content);
  // There is no error code, and iOS speaks the user's language.
  if (fitting.length < bytes.length)
    throw new Error(Platform.OS === 'ios' ? 'Disken er full.' : 'write failed: ENOSPC');
}

class FileHandle {
  offset = 0;

  constructor(uri, mode) {
    Object.assign(this, { uri, mode });
    phone.openHandles++;
  }

  get size() {
    return contentOf(this.uri).length;
  }

  readBytes(length) {
    if (!this.mode.includes('r')) throw new Error('The handle is not open for reading');
    const bytes = contentOf(this.uri).slice(this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes) {
    if (!this.mode.includes('w')) throw new Error('The handle is not open for writing');
    // In two steps, so that a stop can fall in the middle.
    for (const half of [bytes.subarray(0, bytes.length >> 1), bytes.subarray(bytes.length >> 1)]) {
      phone.beforeDiskStep('write', this.uri);
      writeAt(this.uri, this.offset, half);
      this.offset += half.length;
    }
  }

  close() {
    if (this.mode) phone.openHandles--;
    this.mode = '';
  }
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get name() {
    return posix.basename(this.uri);
  }

  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }

  get exists() {
    return phone.files.has(this.uri);
  }

  get size() {
    return phone.files.get(this.uri)?.length ?? null;
  }

  async bytes() {
    return contentOf(this.uri).slice();
  }

  async text() {
    const text = Buffer.from(contentOf(this.uri)).toString();
    // iOS refuses bytes that are not UTF-8, as a file cut inside a character is.
    const isUtf8 = Buffer.from(text).equals(contentOf(this.uri));
    if (Platform.OS === 'ios' && !isUtf8)
      throw new Error('The text encoding of the contents could not be determined');
    return text;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    needParent(this.uri);
    if (this.exists) unlink(this.uri);
    phone.beforeDiskStep('create', this.uri);
    phone.files.set(this.uri, new Uint8Array());
  }

  open(mode = FileMode.ReadWrite) {
    if (!this.uri.startsWith('file://')) throw new Error('A content URI cannot be relied on to stay open');
    if (!this.exists && Platform.OS === 'android' && mode !== FileMode.ReadOnly) this.create();
    contentOf(this.uri);
    return new FileHandle(this.uri, mode);
  }

  delete() {
    unlink(this.uri);
  }

  async copy(destination, options) {
    const target = destination instanceof Directory ? new File(destination.path, this.name) : destination;
    const content = contentOf(this.uri);
    target.create(options);
    phone.beforeDiskStep('write', target.uri);
    writeAt(target.uri, 0, content);
  }

  async move(target, { overwrite = false } = {}) {
    await Promise.resolve();
    if (target.exists && !overwrite) throw new Error(`${target.uri} already exists`);
    const content = contentOf(this.uri);
    needParent(target.uri);
    if (target.exists) unlink(target.uri);
    phone.beforeDiskStep('move', this.uri);
    phone.files.delete(this.uri);
    phone.files.set(target.uri, content);
    this.uri = target.uri;
  }
}

export class Directory {
  static async pickDirectoryAsync() {
    if (!phone.pickedFolder) throw new Error('The file picker was cancelled by the user');
    phone.folders.add(phone.pickedFolder);
    return new Directory(phone.pickedFolder);
  }

  constructor(...parts) {
    this.path = join(parts);
    this.uri = `${this.path}/`;
  }

  get name() {
    return posix.basename(this.path);
  }

  get exists() {
    return phone.folders.has(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`${this.uri} already exists`);
    if (intermediates) new Directory(parentOf(this.path)).create({ intermediates, idempotent: true });
    needParent(this.path);
    phone.beforeDiskStep('create', this.path);
    phone.folders.add(this.path);
  }

  list() {
    needParent(this.uri);
    const inside = (uris) => [...uris].filter((uri) => parentOf(uri) === this.path);
    return [
      ...inside(phone.folders).map((uri) => new Directory(uri)),
      ...inside(phone.files.keys()).map((uri) => new File(uri)),
    ];
  }

  delete() {
    this.list().forEach((entry) => entry.delete());
    phone.folders.delete(this.path);
  }
}

export const Paths = {
  get document() {
    return new Directory(phone.documents);
  },
  get cache() {
    return new Directory(CACHE);
  },
  get availableDiskSpace() {
    return phone.reportedRoom === undefined ? phone.room : phone.reportedRoom;
  },
};
