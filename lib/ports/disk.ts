export type ByteWriter = {
  write(bytes: Uint8Array): Promise<void>;
  /** Also to be called after a failed write. */
  close(): Promise<void>;
};

export type ByteReader = {
  size: number;
  /** Gives fewer bytes than asked for only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  close(): void;
};

/** What an image view can show, until it is released. */
export type FileAddress = { uri: string; release(): void };

/**
 * The app's own folder. Paths are relative, with "/". Missing parent folders are made as needed.
 * A method that runs out of room throws `NoSpaceError`, and may leave a partial file.
 */
export type Disk = {
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** The names of all that lies directly in a folder ("" is the top); none when it is missing. */
  list(folder: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  /** The same text, handed over as it comes. Reading waits for `take`. */
  readTextInPieces(path: string, take: (piece: string) => Promise<void>): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** As `readBytes`, for a file too large to hold in memory. */
  openReader(path: string): Promise<ByteReader>;
  /** Creates or replaces a file, and checks its size. Not atomic: never aim it at the only copy. */
  write(path: string, chunks: readonly Uint8Array[]): Promise<void>;
  /** As `write`, for a file too large to hold in memory. */
  openWriter(path: string): Promise<ByteWriter>;
  /** Moves a file. One already at `to` is deleted first, as a step of its own. */
  move(from: string, to: string): Promise<void>;
  /** Deletes a file, or a folder with all in it. A missing one is no fault. */
  remove(path: string): Promise<void>;
  /** Bytes, or null when the device does not say. An estimate. */
  freeSpace(): Promise<number | null>;
  address(path: string): Promise<FileAddress>;
};
