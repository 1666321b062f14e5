import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ByteReader } from '@/lib/ports/disk';
import type { FileExchange } from '@/lib/ports/fileExchange';
import { disk, fileAt, targetAt } from './disk';
import { withRoomFor } from './space';

async function openCopy({ uri, size }: DocumentPickerAsset, copyPath: string): Promise<ByteReader> {
  // iOS has made a copy already. Android gives the user's own file, which may close in mid-read.
  if (Platform.OS === 'ios') await withRoomFor(0, () => new File(uri).move(targetAt(copyPath)));
  else await withRoomFor(size ?? 0, () => new File(uri).copy(targetAt(copyPath)));
  return disk.openReader(copyPath);
}

async function copyToFolder(path: string): Promise<boolean> {
  // The picker rejects when it is cancelled.
  const folder = await Directory.pickDirectoryAsync().catch(() => undefined);
  if (folder) await withRoomFor(0, () => fileAt(path).copy(folder, { overwrite: true }));
  return !!folder;
}

export const fileExchange: FileExchange = {
  copyToFolder: Platform.OS === 'android' ? copyToFolder : undefined,
  handOver: (path, mimeType) => shareAsync(fileAt(path).uri, { mimeType }),
  async choose() {
    // Android's providers label a zip in many ways, and the picker's own copying blocks the screen.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets?.[0];
    return asset && { open: (copyPath) => openCopy(asset, copyPath) };
  },
};
