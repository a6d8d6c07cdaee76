import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} from 'expo/config-plugins';

const RULES = 'no_data_extraction';

/** expo-notifications adds it by itself; this app's notifications are all local. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** From Android 12, `allowBackup: false` no longer stops a transfer to a new phone. */
const withRulesDeclared: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    Object.assign(application.$, { 'android:dataExtractionRules': `@xml/${RULES}` });
    return mod;
  });

const withRulesCopied: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        join(projectRoot, 'plugins', `${RULES}.xml`),
        join(platformProjectRoot, 'app/src/main/res/xml', `${RULES}.xml`),
      );
      return mod;
    },
  ]);

const withNothingLeaving: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPush, withRulesDeclared, withRulesCopied]);

export default withNothingLeaving;
