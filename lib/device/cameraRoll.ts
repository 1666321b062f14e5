import {
  addListener,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
  type AssetMetadata,
} from 'expo-media-library';
import { Platform } from 'react-native';
import { done, failure } from '@/lib/basics/result';
import { localDate, shiftDay, stampOf, type Day } from '@/lib/basics/time';
import type { CameraRoll, RollAccess, RollPhoto } from '@/lib/ports/pictures';

type TimeField = AssetField.CREATION_TIME | AssetField.MODIFICATION_TIME;

function imagesBy(field: TimeField, day: Day): Promise<AssetMetadata[]> {
  return new Query()
    .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
    .gte(field, localDate(day).getTime())
    .lt(field, localDate(shiftDay(day, 1)).getTime())
    .exeForMetadata();
}

const timeOfAsset = (asset: AssetMetadata): number => asset.creationTime ?? asset.modificationTime ?? 0;

function toRollPhoto(asset: AssetMetadata): RollPhoto {
  // Without its scheme and folder the id is the one that the system picker reports.
  const assetId = asset.id.replace(/^ph:\/\/|^content:.*\//, '');
  return { uri: asset.id, assetId, takenAt: stampOf(new Date(timeOfAsset(asset))) };
}

let hasAsked = false;

async function askOnce(): Promise<RollAccess> {
  const known = await getPermissionsAsync(false, ['photo']);
  // Android also says "denied" for a permission that it has reset by itself.
  const asks = known.status === 'undetermined' || (!known.granted && known.canAskAgain && !hasAsked);
  hasAsked ||= asks;
  const answer = asks ? await requestPermissionsAsync(false, ['photo']) : known;
  if (!answer.granted) return 'denied';
  return answer.accessPrivileges === 'limited' ? 'limited' : 'all';
}

export const cameraRoll: CameraRoll = {
  // It throws in Expo Go on Android, and in a build that leaves the permission out.
  access: () => askOnce().catch(() => 'unavailable'),
  async photosOn(day) {
    const dated = await imagesBy(AssetField.CREATION_TIME, day);
    // Android gives downloads and messenger images no taken date, so they go by their file's.
    const changed = Platform.OS === 'android' ? await imagesBy(AssetField.MODIFICATION_TIME, day) : [];
    return [...dated, ...changed.filter((asset) => asset.creationTime === null)]
      .sort((a, b) => timeOfAsset(a) - timeOfAsset(b))
      .map(toRollPhoto);
  },
  chooseMore: () =>
    presentPermissionsPicker(['photo']).then(
      () => done,
      () => failure('Choose more photos for Spendroll in the system settings.'),
    ),
  subscribe(listener) {
    const subscription = addListener(listener);
    return () => subscription.remove();
  },
};
