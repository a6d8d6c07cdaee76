import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'com.example.chagok';
const BLUE = '#0077B6';

const config: ExpoConfig = {
  name: 'Chagok',
  slug: 'chagok',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: { CFBundleDisplayName: 'Chagok' }, android: { app_name: 'Chagok' } },
    ko: { ios: { CFBundleDisplayName: '차곡' }, android: { app_name: '차곡' } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BLUE,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // Plugins act in reverse order, and this one must act after expo-notifications.
    './plugins/withNothingLeaving.ts',
    './plugins/withAndroidWidgets.ts',
    ['expo-notifications', { icon: './assets/mark.png', color: BLUE }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BLUE }],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    // Built with Xcode 27, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    '@bacons/apple-targets',
  ],
};

export default config;
