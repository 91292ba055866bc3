// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { colors } from './constants/theme';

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
    bundleIdentifier: 'app.earlybell',
    supportsTablet: true,
  },
  android: {
    package: 'app.earlybell',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.hero,
    },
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
  ],
};

export default config;
