import type { Separators } from '@/lib/basics/money';
import type { ByteReader, Disk } from './disk';
import type { CameraRoll, ImageEncoder, Picker } from './pictures';

export type Locale = Separators & {
  currency: string | null;
  /** 0 is Sunday. */
  firstWeekday: number;
};

/** Files that leave the app or enter it. */
export type FileExchange = {
  /** Offers a file of the disk to the share sheet, or as a download. Whether it was kept is unknown. */
  handOver(path: string, mimeType: string): Promise<void>;
  /** A file of any type that the user picks; closing it deletes any copy made. May throw `NoSpaceError`. */
  pickFile(): Promise<(ByteReader & { name: string }) | undefined>;
};

/** All that the app asks of the phone or the browser. */
export type Device = {
  disk: Disk;
  picker: Picker;
  cameraRoll: CameraRoll;
  exchange: FileExchange;
  encodeImage: ImageEncoder;
  now(): Date;
  makeId(): string;
  /** Lower-case hex. */
  sha256(bytes: Uint8Array): Promise<string>;
  locale(): Locale;
  /** A light haptic tick. */
  tick(): void;
  openSystemSettings(): void;
  /** Reports going to the foreground or leaving it, until the returned function is called. */
  onPresence(listener: (inForeground: boolean) => void): () => void;
  /** Resolves once this copy of the app alone holds the diary; `onWait` says that another tab has it. */
  claimDiary(onWait: () => void): Promise<void>;
};
