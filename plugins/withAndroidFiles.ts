import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Copies `plugins/android` over the generated Android project. Expo's config has no setting for a
 * release-only manifest or a notification icon.
 */
const withAndroidFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(join(projectRoot, 'plugins/android'), platformProjectRoot, { recursive: true });
      return modConfig;
    },
  ]);

export default withAndroidFiles;
