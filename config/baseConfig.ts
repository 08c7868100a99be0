import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { withAndroidAccentColor } from './withAndroidAccentColor';
import { colors, FONT_FAMILY } from '../src/constants/theme';
import { LANGUAGES } from '../src/domain/language';

const FONT_DEFINITIONS = ['500Medium', '600SemiBold', '700Bold', '800ExtraBold'].map((variant) => ({
  path: `@expo-google-fonts/manrope/${variant}/Manrope_${variant}.ttf`,
  weight: parseInt(variant, 10),
}));

export const SPLASH_STYLE = { backgroundColor: colors.background, imageWidth: 160 };

interface BaseConfigOptions extends ExpoConfig {
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  /** assets/images, relative to the Expo project. */
  imageDirectory: string;
}

/** Adds what the production and dev configs share: icons, splash, fonts, languages and style. */
export function createBaseConfig({
  applicationId,
  imageDirectory,
  ...config
}: BaseConfigOptions): ExpoConfig {
  return withAndroidAccentColor({
    ...config,
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    // The root view shows this colour between the splash screen and the first render.
    backgroundColor: colors.background,
    primaryColor: colors.accent,
    icon: `${imageDirectory}/icon.png`,
    ios: { bundleIdentifier: applicationId },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-foreground.png`,
        backgroundImage: `${imageDirectory}/adaptive-background.png`,
        monochromeImage: `${imageDirectory}/adaptive-monochrome.png`,
        backgroundColor: colors.background,
      },
    },
    plugins: [
      // Without the scene life cycle, an app built with Xcode 27 exits at launch on iOS 27.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-splash-screen', { ...SPLASH_STYLE, image: `${imageDirectory}/splash.png` }],
      [
        'expo-font',
        {
          ios: { fonts: FONT_DEFINITIONS.map(({ path }) => path) },
          android: { fonts: [{ fontFamily: FONT_FAMILY, fontDefinitions: FONT_DEFINITIONS }] },
        },
      ],
      ['expo-localization', { supportedLocales: LANGUAGES }],
      // The library's own backup rules would leave the databases out of Android's backups.
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ],
  });
}
