// An asset is { id, creationTime, modificationTime?, mediaType?, isChosen? }.
import { Platform } from 'react-native';
import { phone } from './phone';

export const AssetField = {
  CREATION_TIME: 'creationTime',
  MODIFICATION_TIME: 'modificationTime',
  MEDIA_TYPE: 'mediaType',
};
export const MediaType = { IMAGE: 'image', VIDEO: 'video' };

export class Query {
  clauses = [];

  where(field, holds) {
    this.clauses.push((asset) => asset[field] !== null && holds(asset[field]));
    return this;
  }

  eq = (field, value) => this.where(field, (own) => own === value);
  gte = (field, value) => this.where(field, (own) => own >= value);
  lt = (field, value) => this.where(field, (own) => own < value);

  // No permission is checked: a denial looks like an empty library.
  async exeForMetadata() {
    const { access, assets } = phone.library;
    return assets
      .filter((asset) => access === 'all' || (access === 'limited' && asset.isChosen))
      .map((asset) => ({ mediaType: MediaType.IMAGE, modificationTime: asset.creationTime, ...asset }))
      .filter((asset) => this.clauses.every((holds) => holds(asset)));
  }
}

function needPhotoOnly(kinds) {
  if (phone.library.access === 'unavailable' || (Platform.OS === 'android' && kinds?.join() !== 'photo')) {
    throw new Error('The permission is not declared in the manifest');
  }
}

export async function getPermissionsAsync(_writeOnly, kinds) {
  needPhotoOnly(kinds);
  const { access } = phone.library;
  const granted = access === 'all' || access === 'limited';
  return { granted, status: granted ? 'granted' : access, accessPrivileges: granted ? access : 'none' };
}

export async function requestPermissionsAsync(writeOnly, kinds) {
  if (phone.library.access === 'undetermined') phone.library.access = phone.library.answer;
  return getPermissionsAsync(writeOnly, kinds);
}

/** Resolves as soon as the sheet is up; the choice arrives through the listeners. */
export async function presentPermissionsPicker(kinds) {
  needPhotoOnly(kinds);
  phone.library.isChoosing = true;
}

export function addListener(listener) {
  const { listeners } = phone.library;
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
