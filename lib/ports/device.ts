import type { Separators } from '@/lib/basics/money';
import type { Disk } from './disk';
import type { FileExchange } from './fileExchange';
import type { CameraRoll, ImageEncoder, Picker } from './pictures';

export type Locale = Separators & { currency: string | null };

/** All that the app asks of the phone or the browser. */
export type Device = {
  disk: Disk;
  fileExchange: FileExchange;
  picker: Picker;
  cameraRoll: CameraRoll;
  encodeImage: ImageEncoder;
  now(): Date;
  makeId(): string;
  /** Lower-case hex. */
  sha256(bytes: Uint8Array): Promise<string>;
  locale(): Locale;
  /** 0 is Sunday. */
  firstWeekday(): number;
  /** A light haptic tick. */
  tick(): void;
  openSystemSettings(): void;
  /** Reports going to the foreground or leaving it, until the returned function is called. */
  onPresence(listener: (inForeground: boolean) => void): () => void;
  /** Resolves once this copy of the app alone holds the diary; `onWait` says that another tab has it. */
  claimDiary(onWait: () => void): Promise<void>;
};
