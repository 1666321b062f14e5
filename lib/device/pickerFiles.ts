import { Directory, File, Paths } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';
import { exifDate } from '@/lib/basics/exifDate';
import type { PickedImage } from '@/lib/ports/pictures';
import { deleteIfThere } from './disk';

const copiesFolder = (): Directory => new Directory(Paths.cache, 'ImagePicker');

export async function describeAsset(asset: ImagePickerAsset): Promise<PickedImage> {
  return {
    uri: asset.uri,
    size: asset.fileSize,
    mimeType: asset.mimeType,
    assetId: asset.assetId ?? undefined,
    // The file is a fresh copy, so its own date says nothing.
    takenAt: exifDate((name) => asset.exif?.[name]),
  };
}

export async function discard({ uri }: PickedImage): Promise<void> {
  if (uri.startsWith(copiesFolder().uri)) deleteIfThere(new File(uri));
}

export async function clearLeftovers(): Promise<void> {
  deleteIfThere(copiesFolder());
}
