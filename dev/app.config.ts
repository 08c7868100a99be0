// Expo compiles only this file. tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createBaseConfig } from '../config/baseConfig';

export default function createDevConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  return createBaseConfig({
    ...config,
    applicationId: 'app.hanasa.dev',
    imageDirectory: '../assets/images',
  });
}
