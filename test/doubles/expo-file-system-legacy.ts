import { Directory } from './expo-file-system';

export async function readDirectoryAsync(uri) {
  return new Directory(uri).list().map((entry) => entry.name);
}
