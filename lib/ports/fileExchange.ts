import type { ByteReader } from './disk';

export type ChosenFile = {
  /** A phone reads from a copy, which it puts at `copyPath` for the caller to remove. */
  open(copyPath: string): Promise<ByteReader>;
};

/** How files leave the app and come into it. */
export type FileExchange = {
  /**
   * Offers one of the app's files to the share sheet, or to the browser as a download. Nothing tells
   * whether the user took it, and the receiver may read it later, so the file must stay.
   */
  handOver(path: string, mimeType: string): Promise<void>;
  /** Only on Android, whose share sheet may have no way to keep a file. False when the user cancels. */
  copyToFolder?: (path: string) => Promise<boolean>;
  /** Any kind of file. Undefined when the user cancels. */
  choose(): Promise<ChosenFile | undefined>;
};
