import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PROVIDER_NAME = 'com.reactnativeandroidwidget.RNWidgetImageProvider';

/** Expo's manifest types omit the provider element. */
type Application = AndroidConfig.Manifest.ManifestApplication & {
  provider?: { $: Record<string, string> }[];
};

/**
 * react-native-android-widget exports a provider through which any app can read a widget's image.
 * Its patch in patches/ sends the bitmap to the launcher directly, so the provider is unused.
 */
const withoutWidgetImageProvider: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const application: Application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.provider = [
      ...(application.provider ?? []).filter(({ $ }) => $['android:name'] !== PROVIDER_NAME),
      { $: { 'android:name': PROVIDER_NAME, 'tools:node': 'remove' } },
    ];
    return modConfig;
  });

export default withoutWidgetImageProvider;
