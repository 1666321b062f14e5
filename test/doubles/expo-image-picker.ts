// An image file here is the JSON of { width, height }, which the manipulator's double decodes.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { CACHE, phone, putFile } from './phone';

const CANCELLED = { canceled: true, assets: null };

function toAsset({ width = 4032, height = 3024, content, exif = {}, ...rest }, options) {
  // Always a fresh copy, which the library never removes.
  const uri = `${CACHE}/ImagePicker/${randomUUID()}.jpeg`;
  putFile(uri, content ?? JSON.stringify({ width, height }));
  const tags = Platform.OS === 'android' ? { ...exif, OffsetTimeOriginal: undefined } : exif;
  return {
    uri,
    width,
    height,
    mimeType: 'image/jpeg',
    assetId: null,
    exif: options.exif ? tags : null,
    ...rest,
  };
}

function toResult(pick, options) {
  const images = [pick].flat().slice(0, options.allowsMultipleSelection ? undefined : 1);
  return pick ? { canceled: false, assets: images.map((image) => toAsset(image, options)) } : CANCELLED;
}

async function launch(options) {
  if (phone.isPickerOpen && Platform.OS === 'android') return CANCELLED;
  const launchNumber = ++phone.pickerLaunches;
  phone.isPickerOpen = true;
  const pick = await Promise.race([
    phone.picks.shift(),
    new Promise((resolve) => (phone.closePicker = resolve)),
  ]);
  // On iOS a second call takes the place of the first, which then never settles.
  if (launchNumber !== phone.pickerLaunches) return new Promise(() => {});
  phone.isPickerOpen = false;
  return toResult(pick, options);
}

export async function getCameraPermissionsAsync() {
  const { status } = phone.camera;
  if (status === 'lapsed') return { status: 'denied', granted: false, canAskAgain: true };
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export async function requestCameraPermissionsAsync() {
  if (['undetermined', 'lapsed'].includes(phone.camera.status)) phone.camera.status = phone.camera.answer;
  return getCameraPermissionsAsync();
}

export async function launchCameraAsync(options) {
  if (Platform.OS === 'android') await requestCameraPermissionsAsync();
  if (phone.camera.status !== 'granted') throw new Error('Missing camera permission');
  if (!phone.camera.exists) throw new Error('Failed to resolve activity to handle the intent');
  return launch(options);
}

export const launchImageLibraryAsync = launch;

export async function getPendingResultAsync() {
  const pick = Platform.OS === 'android' && phone.pendingPick;
  phone.pendingPick = undefined;
  return pick ? toResult(pick, { exif: true }) : null;
}
