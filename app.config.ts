import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import type { BuildSettings } from './src/config/buildSettings';
import { ios as permissionTexts } from './src/i18n/native/en.json';

const {
  API_BASE_URL,
  APP_IDENTIFIER = 'org.rootmark.app',
  GOOGLE_MAPS_ANDROID_API_KEY,
  GOOGLE_MAPS_IOS_API_KEY,
  NODE_ENV,
  PORT = '3000',
} = process.env;

if (NODE_ENV === 'production' && !API_BASE_URL?.startsWith('https://')) {
  throw new Error(`A release build needs an https:// address in API_BASE_URL, got ${API_BASE_URL}`);
}

const buildSettings: BuildSettings = {
  apiBaseUrl: API_BASE_URL,
  developmentApiPort: Number(PORT),
  hasGoogleMapsKey: {
    android: Boolean(GOOGLE_MAPS_ANDROID_API_KEY),
    ios: Boolean(GOOGLE_MAPS_IOS_API_KEY),
  },
};

const locales = {
  en: './src/i18n/native/en.json',
  es: './src/i18n/native/es.json',
  fr: './src/i18n/native/fr.json',
  pt: './src/i18n/native/pt.json',
};

const config: ExpoConfig = {
  name: 'Rootmark',
  slug: 'rootmark',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#16391A',
    },
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F5F7F5',
        dark: { backgroundColor: '#0F1511' },
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
  ],
  extra: buildSettings,
};

export default config;
