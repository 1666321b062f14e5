import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AppState, Linking } from 'react-native';
import type { Device } from '@/lib/ports/device';
import { cameraRoll } from './cameraRoll';
import { claimDiary } from './claimDiary';
import { disk } from './disk';
import { encodeImage } from './encodeImage';
import { fileExchange } from './fileExchange';
import { firstWeekday } from './firstWeekday';
import { locale } from './locale';
import { picker } from './picker';

export const device: Device = {
  disk,
  claimDiary,
  locale,
  firstWeekday,
  // Getters, so that these libraries load on first use and not at launch.
  get picker() {
    return picker;
  },
  get cameraRoll() {
    return cameraRoll;
  },
  get encodeImage() {
    return encodeImage;
  },
  get fileExchange() {
    return fileExchange;
  },
  now: () => new Date(),
  makeId: () => randomUUID(),
  async sha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource);
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  // A device with nothing to vibrate rejects.
  tick: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  openSystemSettings: () => void Linking.openSettings(),
  onPresence(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
