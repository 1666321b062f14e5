import { getDocumentAsync } from 'expo-document-picker';
import type { FileExchange } from '@/lib/ports/fileExchange';
import { blobReader } from './blobReader';
import { disk } from './disk';

// A browser may ask the user first, and does not say when the download has begun.
const DOWNLOAD_START_MS = 600_000;

export const fileExchange: FileExchange = {
  async handOver(path, type) {
    const { uri, release } = await disk.address(path);
    Object.assign(document.createElement('a'), { href: uri, download: path.split('/').at(-1), type }).click();
    setTimeout(release, DOWNLOAD_START_MS);
  },
  async choose() {
    // By default the whole file would be read into a string.
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file && { open: async () => blobReader(file) };
  },
};
