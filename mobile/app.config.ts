import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const applicationId = 'org.carebinder.app';
const photosPermission = 'Care Binder opens the photos that you choose, to keep them as documents.';

const config: ExpoConfig = {
  name: 'Care Binder',
  slug: 'care-binder',
  version,
  icon: './assets/icon.png',
  scheme: 'carebinder',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#006e94' },
    // Health records stay out of the phone's cloud backup; the family's own server holds the second copy.
    allowBackup: false,
    // The system pickers need no permission, and Google Play rejects apps that ask to read the library anyway.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 120, backgroundColor: '#edf7fb' }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Care Binder uses the camera to photograph documents and insurance cards.',
        photosPermission,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: 'Care Binder saves a document to your photos when you ask it to.',
        granularPermissions: [],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
