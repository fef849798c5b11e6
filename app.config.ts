import type { ExpoConfig } from 'expo/config';

import englishPermissions from './assets/permissions/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'com.visitail.app';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const LANGUAGES = ['en', 'fr', 'es'];
const SPLASH_IMAGE = './assets/splash-icon.png';

const permissionStrings = englishPermissions.ios;

const config: ExpoConfig = {
  name: 'Visitail',
  slug: 'visitail',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // Read here because Metro's cache keeps an inlined variable's old value after it changes.
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./assets/permissions/${language}.json`])
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#FF85A2',
    },
    // Libraries and the project template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  // Prebuild applies an omitted plugin with its defaults, which add permissions.
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionStrings.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never prompted. App Store Connect requires a string for every linked API (ITMS-90683).
        motionUsagePermission: permissionStrings.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: false,
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionStrings.NSCameraUsageDescription,
        // Never prompted, like the motion string: the system photo picker needs no permission.
        photosPermission: permissionStrings.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: permissionStrings.NSPhotoLibraryAddUsageDescription,
        photosPermission: permissionStrings.NSPhotoLibraryUsageDescription,
        isAccessMediaLocationEnabled: false,
        granularPermissions: [],
      },
    ],
    ['expo-file-system', { enableFileSharing: false, supportsOpeningDocumentsInPlace: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 180,
        backgroundColor: '#FFF5F7',
        dark: { image: SPLASH_IMAGE, backgroundColor: '#121212' },
      },
    ],
    // Without the scene life cycle, a build made with Xcode 27 terminates at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-iap',
    './plugins/withAndroidBackupRules.ts',
    ['./plugins/withAndroidAccentColor.ts', { light: '#A63A68', dark: '#FF9EB5' }],
  ],
};

export default config;
