import { Platform } from 'react-native';
import { CACHE, phone } from './phone';

/** Resolves with nothing, shared or cancelled. The receiver reads the file later, if it is still there. */
export async function shareAsync(uri, { mimeType } = {}) {
  if (Platform.OS === 'android') {
    if (phone.isSharing) throw new Error('Another share request is being processed now');
    if (![phone.documents, CACHE].some((folder) => uri.startsWith(`${folder}/`)))
      throw new Error('Not allowed to read file under given URL');
  }
  phone.isSharing = true;
  phone.shares.push({ uri, mimeType });
  try {
    await phone.shareSheet;
  } finally {
    phone.isSharing = false;
  }
}
