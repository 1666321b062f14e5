import type { ExpoConfig } from 'expo/config';
import { description, version } from './package.json';

const PHOTOS_REASON =
  'Spendroll shows the photos of a day so that you can record what you bought then. They stay on this device.';

const config: ExpoConfig = {
  name: 'Spendroll',
  slug: 'spendroll',
  scheme: 'spendroll',
  version,
  description,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.spendroll.diary' },
  android: { package: 'app.spendroll.diary', allowBackup: false },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    'expo-router',
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Spendroll uses the camera to photograph what you buy. Photos stay on this device.',
        photosPermission: PHOTOS_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_REASON,
        savePhotosPermission: false,
        granularPermissions: ['photo'],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
  ],
};

export default config;
