// Expo compiles only this file. tsx compiles the TypeScript modules that it and the plugins import.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';
import { COLORS, type ColorScheme, type ColorToken } from './src/theme/colors';
import { ANDROID_WIDGET_NAMES, IOS_WIDGET_NAME, URL_SCHEME } from './src/widget/identifiers';

const APP_ID = 'app.tenmoon';
const APP_GROUP_ID = `group.${APP_ID}`;
/** Increase for every upload to a store. */
const BUILD_NUMBER = 1;

const WIDGET_DESCRIPTION = 'Your week and day, and the days to go.';

function getThemedColor(token: ColorToken): Record<ColorScheme, string> {
  return { light: COLORS.light[token], dark: COLORS.dark[token] };
}

/** The required-reason APIs that the linked libraries call, with Apple's reason codes. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
};

const splashScreenOptions = {
  image: './assets/brand/logo.png',
  // Android masks the image with a circle of 192 dp.
  imageWidth: 128,
  backgroundColor: COLORS.light.background,
  dark: { image: './assets/brand/logo.png', backgroundColor: COLORS.dark.background },
};

const dateDialogOptions = {
  android: {
    datePicker: {
      colorAccent: getThemedColor('primary'),
      windowBackground: getThemedColor('surface'),
      textColorPrimary: getThemedColor('text'),
      textColorSecondary: getThemedColor('secondaryText'),
      textColorPrimaryInverse: getThemedColor('surface'),
      textColorSecondaryInverse: getThemedColor('primaryContainer'),
    },
  },
};

const iosWidgetOptions = {
  bundleIdentifier: `${APP_ID}.widget`,
  groupIdentifier: APP_GROUP_ID,
  widgets: [
    {
      name: IOS_WIDGET_NAME,
      displayName: 'Your week',
      description: WIDGET_DESCRIPTION,
      ios: {
        supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'],
        // iOS 16 has no content margins, so the layout sets its own padding on every version.
        contentMarginsDisabled: true,
      },
    },
  ],
};

const androidWidgetDefaults = {
  description: WIDGET_DESCRIPTION,
  minHeight: '110dp',
  targetCellHeight: 2,
  // A fixed height keeps the light and dark bitmaps within the RemoteViews memory limit.
  resizeMode: 'horizontal',
  // The shortest period that Android accepts.
  updatePeriodMillis: 30 * 60 * 1000,
} as const;

const androidWidgetOptions: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
    './node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
    './node_modules/@expo-google-fonts/playfair-display/700Bold/PlayfairDisplay_700Bold.ttf',
  ],
  widgets: [
    {
      ...androidWidgetDefaults,
      name: ANDROID_WIDGET_NAMES.small,
      label: 'Your week',
      minWidth: '110dp',
      targetCellWidth: 2,
      previewImage: './assets/widget/small.png',
    },
    {
      ...androidWidgetDefaults,
      name: ANDROID_WIDGET_NAMES.medium,
      label: 'Your week and due date',
      minWidth: '250dp',
      targetCellWidth: 4,
      previewImage: './assets/widget/medium.png',
    },
  ],
};

const config: ExpoConfig = {
  name: 'Tenmoon',
  slug: 'tenmoon',
  version,
  platforms: ['ios', 'android'],
  scheme: URL_SCHEME,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  primaryColor: COLORS.light.primary,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      backgroundImage: './assets/brand/adaptive-background.png',
      monochromeImage: './assets/brand/adaptive-monochrome.png',
    },
  },
  plugins: [
    // Mods run in reverse order, so the plugins that edit the output of expo-widgets precede it.
    './plugins/withoutPushCapabilities',
    './plugins/withWidgetPrivacyManifest',
    ['expo-widgets', iosWidgetOptions],
    ['./plugins/withAppGroupBackupExclusion', { groupIdentifier: APP_GROUP_ID }],
    // An app built with Xcode 27 crashes at launch without the UIScene lifecycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['react-native-android-widget', androidWidgetOptions],
    './plugins/withoutWidgetImageProvider',
    './plugins/withReleaseManifest',
    './plugins/withDataExtractionRules',
    './plugins/withAndroidDialogColors',
    ['@react-native-community/datetimepicker', dateDialogOptions],
    ['expo-splash-screen', splashScreenOptions],
  ],
};

export default config;
