import type { Result } from '@/lib/basics/result';
import type { Day, Stamp } from '@/lib/basics/time';

/** An image outside the diary, not yet imported. */
export type PickedImage = {
  uri: string;
  /** From EXIF, else the library's date, else the file's; absent where none is known. */
  takenAt?: Stamp;
  /** Bytes, where known. */
  size?: number;
  mimeType?: string;
  /** Names it in the device's photo library, the same on every launch, where known. */
  assetId?: string;
};

/** The system's camera and photo picker. Cancelling, or asking while one is open, gives no images. */
export type Picker = {
  /** True only after a real denial, not before the first question. Never prompts. */
  isCameraDenied(): Promise<boolean>;
  /** Asks for the permission first. A denial gives no images. */
  takePhoto(): Promise<Result<PickedImage[]>>;
  chooseImages(options?: { multiple: boolean }): Promise<Result<PickedImage[]>>;
  /** What was picked while Android had the app killed. Gives it once. */
  pendingImage(): Promise<PickedImage | undefined>;
  /** Deletes the picker's temporary copy of an image. Never touches the user's own file. */
  discard(image: PickedImage): Promise<void>;
  /** Deletes the temporary copies of earlier launches. Only after `pendingImage` is dealt with. */
  clearLeftovers(): Promise<void>;
};

export type EncodedImage = { bytes: Uint8Array; width: number; height: number };

/**
 * Decodes an image and encodes it anew at each longest side, largest first: upright, never enlarged,
 * without metadata. Only PNG keeps transparency. Throws when it cannot be read, or `NoSpaceError`.
 */
export type ImageEncoder = (
  uri: string,
  format: 'jpeg' | 'png',
  longestSides: readonly number[],
) => Promise<EncodedImage[]>;

/** `unavailable`: this build cannot have the permission at all. */
export type RollAccess = 'all' | 'limited' | 'denied' | 'unavailable';

export type RollPhoto = PickedImage & { assetId: string; takenAt: Stamp };

export type CameraRoll = {
  /** Prompts at most once in a launch. */
  access(): Promise<RollAccess>;
  /** Local midnight to the next local midnight, oldest first. */
  photosOn(day: Day): Promise<RollPhoto[]>;
  /** Under limited access, lets the user allow more photos. */
  chooseMore(): Promise<Result>;
  /** Calls `listener` when the photos may have changed, until the returned function is called. */
  subscribe(listener: () => void): () => void;
};
