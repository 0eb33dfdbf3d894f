import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import sharp from 'sharp';

import { generateNativeProject } from './project';

const WIDGET_TARGET = 'ExpoWidgetsTarget';
const APP_GROUP_ID = 'group.app.tenmoon';

const { readFile, resolvePath } = generateNativeProject('ios');

function readPlist(filePath) {
  return plist.parse(readFile(filePath));
}

function readTarget(targetName) {
  const project = IOSConfig.XcodeUtils.getPbxproj(resolvePath('..'));
  const [uuid, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  const listFiles = (phaseType, phaseName) =>
    project.buildPhaseObject(phaseType, phaseName, uuid).files.map(file => file.comment);
  return { ...target, listFiles };
}

describe('the widget extension', () => {
  test('is an app extension target', () => {
    expect(readTarget(WIDGET_TARGET).productType).toBe('"com.apple.product-type.app-extension"');
  });

  test('is embedded in the app', () => {
    const files = readTarget('Tenmoon').listFiles(
      'PBXCopyFilesBuildPhase',
      'Embed Foundation Extensions',
    );

    expect(files).toEqual([expect.stringContaining(`${WIDGET_TARGET}.appex`)]);
  });

  test('offers the small, medium and lock screen families', () => {
    expect(readFile(`${WIDGET_TARGET}/PregnancyWidget.swift`)).toContain(
      '.supportedFamilies([.systemSmall, .systemMedium, .accessoryRectangular])',
    );
  });

  test('has the privacy manifest as its only resource', () => {
    const files = readTarget(WIDGET_TARGET).listFiles('PBXResourcesBuildPhase', 'Resources');

    expect(files).toEqual(['PrivacyInfo.xcprivacy in Resources']);
  });
});

describe.each(['Tenmoon', WIDGET_TARGET])('the %s target', targetName => {
  test('has the App Group as its only entitlement', () => {
    expect(readPlist(`${targetName}/${targetName}.entitlements`)).toEqual({
      'com.apple.security.application-groups': [APP_GROUP_ID],
    });
  });

  test('stores the timeline in the App Group', () => {
    expect(readPlist(`${targetName}/Info.plist`).ExpoWidgetsAppGroupIdentifier).toBe(APP_GROUP_ID);
  });
});

describe('privacy', () => {
  test.each([
    ['Live Activities', /LiveActivities/],
    ['permission prompts', /UsageDescription/],
    ['background modes', /UIBackgroundModes/],
    ['access from the Files app', /UIFileSharingEnabled/],
    ['override of the AsyncStorage backup exclusion', /RCTAsyncStorageExcludeFromBackup/],
  ])('Info.plist declares no %s', (_, keyPattern) => {
    expect(Object.keys(readPlist('Tenmoon/Info.plist'))).not.toContainEqual(
      expect.stringMatching(keyPattern),
    );
  });

  test('the app excludes the App Group from backups at launch', () => {
    const [launchCode] = readFile('Tenmoon/AppDelegate.swift').split('return super.application');

    expect(launchCode).toContain(`forSecurityApplicationGroupIdentifier: "${APP_GROUP_ID}"`);
    expect(launchCode).toContain('isExcludedFromBackup = true');
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(readPlist('Tenmoon/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('the privacy manifest gives the App Group reason for UserDefaults', () => {
    expect(readPlist('Tenmoon/PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  });
});

describe('the UIScene lifecycle, which Xcode 27 requires', () => {
  test('Info.plist names the scene delegate of Expo', () => {
    const { UISceneConfigurations } = readPlist('Tenmoon/Info.plist').UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('AppDelegate provides the React Native factory', () => {
    expect(readFile('Tenmoon/AppDelegate.swift')).toContain(
      'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {',
    );
  });

  test('AppDelegate creates no window of its own', () => {
    expect(readFile('Tenmoon/AppDelegate.swift')).not.toMatch(/UIWindow\(|startReactNative/);
  });
});

test('the app icon has no alpha channel, which the App Store rejects', async () => {
  const iconDirectory = 'Tenmoon/Images.xcassets/AppIcon.appiconset';
  const [{ filename }] = JSON.parse(readFile(`${iconDirectory}/Contents.json`)).images;

  const { hasAlpha } = await sharp(resolvePath(`${iconDirectory}/${filename}`)).metadata();

  expect(hasAlpha).toBe(false);
});

test('the app handles the tenmoon scheme', () => {
  const [urlType] = readPlist('Tenmoon/Info.plist').CFBundleURLTypes;

  expect(urlType.CFBundleURLSchemes).toContain('tenmoon');
});
