import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, runPackageCommand } from './project';

const outputDirectory = createTemporaryDirectory();

beforeAll(() => {
  // The Hermes compiler has no Linux Arm build, and bytecode does not change the module list.
  const options = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  runPackageCommand(['expo', 'export', ...options]);
});

/** The paths of the bundled modules, from the project root with a leading slash. */
function readModulePaths(platform) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find(fileName => fileName.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(directory, sourceMapName), 'utf8')).sources;
}

describe.each([
  ['ios', /\/react-native-android-widget\//],
  ['android', /\/(expo-widgets|@expo\/ui)\//],
])('the %s bundle', (platform, otherWidgetLibraryPattern) => {
  test('holds the widget service of its platform', () => {
    expect(readModulePaths(platform)).toContain(`/src/services/native/widget.${platform}.ts`);
  });

  test.each([
    ['dev/', /^\/dev\//],
    ['the tests', /^\/(test|e2e)\/|^\/src\/.*__tests__/],
    ['react-native-web', /\/react-native-web\//],
    ['the widget library of the other platform', otherWidgetLibraryPattern],
  ])('holds nothing from %s', (_, pathPattern) => {
    expect(readModulePaths(platform).filter(modulePath => pathPattern.test(modulePath))).toEqual(
      [],
    );
  });
});
