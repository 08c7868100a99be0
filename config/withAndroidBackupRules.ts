import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'config/backupRules'),
        path.join(platformProjectRoot, 'app/src/main/res/xml'),
        { recursive: true },
      );
      return modConfig;
    },
  ]);

/** Includes the databases, and nothing else, in encrypted backups and phone-to-phone transfers. */
export const withAndroidBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
