import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { COLORS } from 'src/theme/colors';
import { createWidgetStyles } from 'src/widget/android/styles';

import {
  findLinkedLibraryDirectories,
  findManifestPaths,
  getNames,
  mergeElements,
  readManifest,
} from './androidManifests';
import { generateNativeProject, PROJECT_ROOT } from './project';

const { readFile, resolvePath } = generateNativeProject('android');

let libraryDirectories;
let mainManifest;
let releaseManifests;

beforeAll(async () => {
  libraryDirectories = findLinkedLibraryDirectories();
  const manifestPaths = [resolvePath('app'), ...libraryDirectories].flatMap(findManifestPaths);
  releaseManifests = await Promise.all(manifestPaths.map(readManifest));
  mainManifest = await readManifest(resolvePath('app/src/main/AndroidManifest.xml'));
});

describe('privacy', () => {
  test('the app and its libraries request only VIBRATE in a release', () => {
    const permissions = ['uses-permission', 'uses-permission-sdk-23'].flatMap(tagName =>
      mergeElements(releaseManifests, tagName),
    );

    expect(getNames(permissions)).toEqual(['android.permission.VIBRATE']);
  });

  test('a debug build keeps INTERNET to reach Metro', () => {
    expect(getNames(mergeElements([mainManifest], 'uses-permission'))).toContain(
      'android.permission.INTERNET',
    );
  });

  test('backup is disabled', () => {
    expect(mainManifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('the manifest references the data extraction rules', () => {
    expect(mainManifest.application[0].$['android:dataExtractionRules']).toBe(
      '@xml/data_extraction_rules',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'the %s rules exclude the database, files and preferences',
    async sectionName => {
      const rulesPath = resolvePath('app/src/main/res/xml/data_extraction_rules.xml');
      const { 'data-extraction-rules': rules } = await XML.readXMLAsync({ path: rulesPath });
      const expectedExclusions = ['root', 'file', 'database', 'sharedpref', 'external'].map(
        domain => ({ $: { domain, path: '.' } }),
      );

      expect(rules[sectionName]).toEqual([{ exclude: expect.arrayContaining(expectedExclusions) }]);
    },
  );

  test('the main activity is the only exported component', () => {
    const exportedComponents = ['activity', 'provider', 'receiver', 'service']
      .flatMap(tagName => mergeElements(releaseManifests, tagName))
      .filter(({ $ }) => $['android:exported'] === 'true');

    expect(getNames(exportedComponents)).toEqual(['.MainActivity']);
  });

  test('the widget library is patched to write no image file', () => {
    const source = readFileSync(
      path.join(
        PROJECT_ROOT,
        'node_modules/react-native-android-widget/android/src/main/java',
        'com/reactnativeandroidwidget/RNWidget.java',
      ),
      'utf8',
    );

    expect(source).toContain('setImageViewBitmap');
    expect(source).not.toMatch(/setImageViewUri|writeImage/);
  });
});

describe.each(['SmallWidget', 'MediumWidget'])('%s', widgetName => {
  const resourceName = widgetName.toLowerCase();

  test('has a receiver for system updates', () => {
    const receiver = mergeElements(releaseManifests, 'receiver').find(
      ({ $ }) => $['android:name'] === `.widget.${widgetName}`,
    );

    expect(getNames(receiver['intent-filter'][0].action)).toContain(
      'android.appwidget.action.APPWIDGET_UPDATE',
    );
  });

  test('has a provider class', () => {
    expect(readFile(`app/src/main/java/app/tenmoon/widget/${widgetName}.java`)).toContain(
      `class ${widgetName} extends RNWidgetProvider`,
    );
  });

  test('updates every 30 minutes', () => {
    expect(readFile(`app/src/main/res/xml/widgetprovider_${resourceName}.xml`)).toContain(
      'android:updatePeriodMillis="1800000"',
    );
  });

  test('has a preview image for the widget picker', () => {
    expect(existsSync(resolvePath(`app/src/main/res/drawable/${resourceName}_preview.png`))).toBe(
      true,
    );
  });
});

test('the assets hold every font that the widgets use', () => {
  const expectedFileNames = Object.values(createWidgetStyles(COLORS.light, 1))
    .filter(style => 'fontFamily' in style)
    .map(style => `${style.fontFamily}.ttf`);

  expect(new Set(readdirSync(resolvePath('app/src/main/assets/fonts')))).toEqual(
    new Set(expectedFileNames),
  );
});

test('the main activity handles the tenmoon scheme', () => {
  const [activity] = mainManifest.application[0].activity;

  expect(activity['intent-filter'].flatMap(filter => filter.data ?? [])).toEqual([
    { $: { 'android:scheme': 'tenmoon' } },
  ]);
});

test.each(['expo-widgets', '@expo/ui'])(
  '%s is not linked, because it duplicates WorkManager classes',
  packageName => {
    expect(libraryDirectories).not.toContainEqual(expect.stringContaining(`/${packageName}/`));
  },
);

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('dialogs use the %s primary color', (scheme, resourceDirectory) => {
  const colorsXml = readFile(`app/src/main/res/${resourceDirectory}/colors.xml`);

  expect(colorsXml).toContain(`"theme_primary">${COLORS[scheme].primary}<`);
  expect(colorsXml).toContain(`"datePicker_colorAccent">${COLORS[scheme].primary}<`);
});
