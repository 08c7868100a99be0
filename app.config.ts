// Expo compiles only this file. tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { createBaseConfig } from './config/baseConfig';
import { privacyManifest } from './config/privacyManifest';
import { parseBuildSettings, type RuntimeSettings } from './config/settings';
import { withAndroidBackupRules } from './config/withAndroidBackupRules';

/** Both stores require a higher number for every upload. */
const BUILD_NUMBER = 2;

/** Expo's template and libraries request these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

export default function createProductionConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // `expo export` evaluates this function once before it loads .env.
  const envFilePath = path.join(projectRoot, '.env');
  if (existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }

  const settings = parseBuildSettings(process.env);
  const {
    ios,
    android,
    plugins = [],
    ...baseConfig
  } = createBaseConfig({
    name: 'Hanasa',
    slug: 'hanasa',
    applicationId: 'app.hanasa',
    imageDirectory: './assets/images',
  });

  // The plugin uploads source maps during a release build, which fails without a Sentry project.
  if (settings.SENTRY_DSN) {
    plugins.push([
      '@sentry/react-native/expo',
      { organization: settings.SENTRY_ORG, project: settings.SENTRY_PROJECT },
    ]);
  }

  return withAndroidBackupRules({
    ...baseConfig,
    platforms: ['ios', 'android'],
    ios: {
      ...ios,
      buildNumber: String(BUILD_NUMBER),
      associatedDomains: [`webcredentials:${settings.RP_ID}`],
      privacyManifests: privacyManifest,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      ...android,
      versionCode: BUILD_NUMBER,
      allowBackup: true,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [...plugins, ['expo-dev-client', { addGeneratedScheme: false }]],
    extra: { apiUrl: settings.API_URL, sentryDsn: settings.SENTRY_DSN } satisfies RuntimeSettings,
  });
}
