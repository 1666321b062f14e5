import { Platform } from 'react-native';
import { CACHE, phone, putFile } from './phone';

const CANCELLED = { canceled: true, assets: null };

export async function getDocumentAsync({ type = '*/*', copyToCacheDirectory = true } = {}) {
  if (phone.isChoosingDocument) throw new Error('Different document picking in progress');
  phone.isChoosingDocument = true;
  const pick = await phone.documentPicks.shift();
  phone.isChoosingDocument = false;
  if (!pick) return CANCELLED;

  // Android's providers often know neither the type nor the size.
  const { name, content, mimeType = 'application/octet-stream', size = content.length } = pick;
  const isGreyedOut = ![type].flat().some((allowed) => allowed === '*/*' || allowed === mimeType);
  if (isGreyedOut) return CANCELLED;

  // iOS always gives a copy, and Android the user's own file. The library removes no copy.
  const uris = [Platform.OS === 'ios' ? `file:///app/tmp/Inbox/${name}` : `content://downloads/${name}`];
  if (copyToCacheDirectory) uris.push(`${CACHE}/DocumentPicker/${name}`);
  for (const uri of uris) putFile(uri, content);
  return { canceled: false, assets: [{ uri: uris.at(-1), name, mimeType, size }] };
}
