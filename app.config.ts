// Lets this file import other TypeScript files.
import 'tsx/cjs';

import { DEFAULT_APP_ID, linkedScreens } from '@earlybell/domain/app-links';
import type { ExpoConfig } from 'expo/config';

import { colors } from './constants/theme';

const appId = process.env.APP_ID || DEFAULT_APP_ID;
const buildNumber = Number(process.env.BUILD_NUMBER || 1);
const mapsKey = process.env.GOOGLE_MAPS_API_KEY || undefined;
const bugsnagKey = process.env.BUGSNAG_API_KEY || undefined;
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

// Both systems hand a link to an app only when it is HTTPS.
const linkHosts = serverUrl?.startsWith('https://') ? [new URL(serverUrl).hostname] : [];

const faceIDPermission = 'Earlybell uses Face ID to unlock the app, if you turn that on.';

const config: ExpoConfig = {
  name: 'Earlybell',
  slug: 'earlybell',
  description: 'Your next classroom, before the bell.',
  scheme: 'earlybell',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: buildNumber,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.hero,
    },
    // The cached copy holds a home base, which has no place in a cloud backup.
    allowBackup: false,
    // Expo's template and expo-file-system ask for these, and nothing here uses them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: linkedScreens.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: {
    bundler: 'metro',
    output: 'single',
    lang: 'en',
    themeColor: colors.navy,
    favicon: './assets/favicon.png',
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: colors.navy },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.hero }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Earlybell uses your location to set your home base, and to note where you punch in and out. It never tracks you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    ['react-native-maps', { iosGoogleMapsApiKey: mapsKey, androidGoogleMapsApiKey: mapsKey }],
  ],
  extra: {
    hasMapsKey: mapsKey !== undefined,
    bugsnag: { apiKey: bugsnagKey },
  },
};

export default config;
