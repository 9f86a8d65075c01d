import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import english from './locales/en.json';
import { version } from './package.json';

const TEAL = '#006972';
const androidMapKey = process.env.ANDROID_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Chageun',
  slug: 'chageun',
  scheme: 'chageun',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', ko: './locales/ko.json' },
  ios: {
    bundleIdentifier: 'app.chageun',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'app.chageun',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: TEAL },
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: {
    output: 'single',
    favicon: './assets/favicon.png',
    name: '차근 Chageun',
    lang: 'ko',
    themeColor: TEAL,
  },
  extra: { hasAndroidMapKey: Boolean(androidMapKey), eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: TEAL }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: TEAL }],
    [
      'expo-image-picker',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
  ],
};

// Android's AsyncStorage stops at 6 MB unless told otherwise, which a long log would fill.
export default withGradleProperties(config, (project) => {
  const key = 'AsyncStorage_db_size_in_MB';
  project.modResults = [
    ...project.modResults.filter((line) => line.type !== 'property' || line.key !== key),
    { type: 'property', key, value: '200' },
  ];
  return project;
});
