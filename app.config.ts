import type { ExpoConfig } from 'expo/config';
import { description, version } from './package.json';

const PHOTOS_REASON =
  'Spendroll shows the photos of a day so that you can record what you bought then. They stay on this device.';

const SLATE = '#2D3748';

// Libraries add these of their own accord, so they are blocked and not merely left out.
const UNWANTED = [
  'RECORD_AUDIO',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_VIDEO',
  'ACCESS_MEDIA_LOCATION',
  'SYSTEM_ALERT_WINDOW',
];
const NETWORK = ['INTERNET', 'ACCESS_NETWORK_STATE'];
// A debug build loads its code from Metro. It must ask for the network; every other build has none.
const isDebugBuild = process.env.SPENDROLL_DEBUG_BUILD === '1';

const config: ExpoConfig = {
  name: 'Spendroll',
  slug: 'spendroll',
  scheme: 'spendroll',
  version,
  description,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.spendroll.diary' },
  android: {
    package: 'app.spendroll.diary',
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: SLATE,
    },
    // Android would otherwise copy the diary to the user's Google account.
    allowBackup: false,
    blockedPermissions: [...UNWANTED, ...(isDebugBuild ? [] : NETWORK)].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: SLATE }],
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
