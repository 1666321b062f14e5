import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { failure, success, type Result } from '@/lib/basics/result';
import type { PickedImage, Picker } from '@/lib/ports/pictures';
import { clearLeftovers, describeAsset, discard } from './pickerFiles';

// Quality and editing stay at their defaults, which hand the file over untouched.
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], exif: true };

let isOpen = false;
let wasRefused = false;

async function pick(
  launch: () => Promise<ImagePicker.ImagePickerResult | undefined>,
  otherwise: string,
): Promise<Result<PickedImage[]>> {
  // On iOS a second call would orphan the first. Android guards itself, and its call may never settle.
  if (isOpen && Platform.OS === 'ios') return success([]);
  isOpen = true;
  try {
    const images: PickedImage[] = [];
    for (const asset of (await launch())?.assets ?? []) images.push(await describeAsset(asset));
    return success(images);
  } catch {
    return failure(otherwise);
  } finally {
    isOpen = false;
  }
}

export const picker: Picker = {
  async isCameraDenied() {
    // Android also says "denied" once an "Only this time" has lapsed, when it will simply ask again.
    const { status, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
    return status === 'denied' && (wasRefused || !canAskAgain);
  },
  takePhoto: () =>
    pick(async () => {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      wasRefused = !granted;
      return granted ? ImagePicker.launchCameraAsync(OPTIONS) : undefined;
    }, 'The camera gave no photo. Try again, or choose one from the library.'),
  chooseImages: (options) =>
    pick(
      () => ImagePicker.launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: !!options?.multiple }),
      'That file could not be read as an image.',
    ),
  async pendingImage() {
    const result = await ImagePicker.getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset && describeAsset(asset);
  },
  discard,
  clearLeftovers,
};
