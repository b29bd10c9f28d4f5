import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// The palette's `forest`. Expo's config loader cannot import another TypeScript file.
const FOREST = '#1E2F28';

// A debug build needs the network to reach Metro. A release has no way onto it.
const isDebugBuild = process.env.LOUPEBOOK_DEBUG_BUILD === '1';

const BLOCKED_PERMISSIONS = [
  ...(isDebugBuild ? [] : ['android.permission.INTERNET']),
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
];

const config: ExpoConfig = {
  name: 'Loupebook',
  slug: 'loupebook',
  scheme: 'loupebook',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: 'app.loupebook',
    supportsTablet: true,
    // By default a backup holds the photos without the records, and a new iPhone starts empty.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.loupebook',
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: FOREST,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 180, backgroundColor: FOREST },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Loupebook uses the camera to photograph the specimens you catalog.',
        photosPermission: 'Loupebook adds the photos you choose to the specimens you catalog.',
        microphonePermission: false,
      },
    ],
    // An app built with Xcode 27 does not launch on iOS 27 without a scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['./plugins/withStorageCap', { megabytes: 256 }],
  ],
  experiments: { typedRoutes: true },
};

export default config;
