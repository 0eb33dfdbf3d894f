import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { COLORS, type ColorScheme, type ColorToken } from '../src/theme/colors';

const TOKENS_BY_ATTRIBUTE: Record<string, ColorToken> = {
  colorAccent: 'primary',
  colorBackgroundFloating: 'surface',
  'android:colorBackgroundFloating': 'surface',
};

const withColorResources: ConfigPlugin<ColorScheme> = (config, scheme) => {
  const withColors = scheme === 'dark' ? withAndroidColorsNight : withAndroidColors;
  return withColors(config, modConfig => {
    for (const token of Object.values(TOKENS_BY_ATTRIBUTE)) {
      modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
        name: `theme_${token}`,
        value: COLORS[scheme][token],
      });
    }
    return modConfig;
  });
};

const withThemeAttributes: ConfigPlugin = config =>
  withAndroidStyles(config, modConfig => {
    for (const [attribute, token] of Object.entries(TOKENS_BY_ATTRIBUTE)) {
      modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent: AndroidConfig.Styles.getAppThemeGroup(),
        name: attribute,
        value: `@color/theme_${token}`,
      });
    }
    return modConfig;
  });

/** Picker dialogs and alerts take their colors from the Android theme, which is teal by default. */
const withAndroidDialogColors: ConfigPlugin = config =>
  withPlugins(config, [
    [withColorResources, 'light'],
    [withColorResources, 'dark'],
    withThemeAttributes,
  ]);

export default withAndroidDialogColors;
