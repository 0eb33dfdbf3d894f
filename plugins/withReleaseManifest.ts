import path from 'node:path';

import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

/** Debug builds need these to reach Metro and to draw the developer overlay. */
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const manifest = {
  $: {
    'xmlns:android': 'http://schemas.android.com/apk/res/android',
    'xmlns:tools': 'http://schemas.android.com/tools',
  },
  'uses-permission': DEBUG_ONLY_PERMISSIONS.map(permission => ({
    $: { 'android:name': permission, 'tools:node': 'remove' },
  })),
};

/** Gradle gives the release manifest priority over the main manifest and those of libraries. */
const withReleaseManifest: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await XML.writeXMLAsync({ path: manifestPath, xml: { manifest } });
      return modConfig;
    },
  ]);

export default withReleaseManifest;
