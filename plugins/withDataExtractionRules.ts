import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

/** Android traverses each domain separately, so excluding "root" does not cover "database". */
const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const exclusions = { exclude: STORAGE_DOMAINS.map(domain => ({ $: { domain, path: '.' } })) };

const rules = {
  'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
};

const withRulesResource: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const { platformProjectRoot } = modConfig.modRequest;
      const rulesPath = path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`);
      await XML.writeXMLAsync({ path: rulesPath, xml: rules });
      return modConfig;
    },
  ]);

const withManifestAttribute: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/** From Android 12, a device-to-device transfer ignores allowBackup and follows these rules. */
const withDataExtractionRules: ConfigPlugin = config =>
  withManifestAttribute(withRulesResource(config));

export default withDataExtractionRules;
