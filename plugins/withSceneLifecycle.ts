import { withAppDelegate, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const CLASS_DECLARATION_PATTERN = /class AppDelegate: ExpoAppDelegate/;
const WINDOW_CREATION_PATTERN = /^#if os\(iOS\).*\n\s*window = UIWindow[^#]*#endif\n\n/m;
const PROTOCOL_NAME = 'ExpoReactNativeFactoryProvider';

function replaceOrThrow(source: string, pattern: RegExp, replacement: string): string {
  if (!pattern.test(source)) throw new Error(`AppDelegate.swift does not match ${pattern}.`);
  return source.replace(pattern, replacement);
}

/** Expo's scene delegate creates the window and starts React Native with AppDelegate's factory. */
const withFactoryProvider: ConfigPlugin = config =>
  withAppDelegate(config, modConfig => {
    const { contents } = modConfig.modResults;
    if (contents.includes(PROTOCOL_NAME)) return modConfig;

    const source = replaceOrThrow(contents, CLASS_DECLARATION_PATTERN, `$&, ${PROTOCOL_NAME}`);
    modConfig.modResults.contents = replaceOrThrow(source, WINDOW_CREATION_PATTERN, '');
    return modConfig;
  });

const withSceneManifest: ConfigPlugin = config =>
  withInfoPlist(config, modConfig => {
    modConfig.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'Default Configuration',
            UISceneDelegateClassName: 'EXExpoAppSceneDelegate',
          },
        ],
      },
    };
    return modConfig;
  });

/**
 * An app built with Xcode 27 crashes at launch unless it adopts the UIScene lifecycle. The template
 * of Expo 58 adopts it, so remove this plugin with that upgrade.
 */
const withSceneLifecycle: ConfigPlugin = config => withSceneManifest(withFactoryProvider(config));

export default withSceneLifecycle;
