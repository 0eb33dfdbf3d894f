import { existsSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { runPackageCommand } from './project';

// A library can have a second manifest for newer versions of the Android Gradle plugin.
const MANIFEST_PATHS = [
  'src/main/AndroidManifest.xml',
  'src/main/AndroidManifestNew.xml',
  'src/release/AndroidManifest.xml',
];

function runAutolinking(command: string) {
  return JSON.parse(
    runPackageCommand(['expo-modules-autolinking', command, '--platform', 'android', '--json']),
  );
}

/** The Gradle project directory of every library that autolinking adds to the app. */
export function findLinkedLibraryDirectories(): string[] {
  const { modules } = runAutolinking('resolve');
  const { dependencies, reactNativePath } = runAutolinking('react-native-config');
  return [
    path.join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(project => project.sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

export function findManifestPaths(gradleProjectDirectory: string): string[] {
  return MANIFEST_PATHS.map(manifestPath => path.join(gradleProjectDirectory, manifestPath)).filter(
    existsSync,
  );
}

export async function readManifest(manifestPath: string) {
  return (await XML.readXMLAsync({ path: manifestPath })).manifest;
}

/** Applies the manifest merger's tools:node="remove" rule to the elements named tagName. */
export function mergeElements(manifests, tagName: string) {
  const elements = manifests.flatMap(
    manifest => manifest[tagName] ?? manifest.application?.[0][tagName] ?? [],
  );
  const removedNames = getNames(elements.filter(({ $ }) => $['tools:node'] === 'remove'));
  // A library abbreviates its own class names to ".ClassName".
  return elements.filter(({ $ }) => !removedNames.some(name => name.endsWith($['android:name'])));
}

/** The distinct android:name values, sorted. */
export function getNames(elements): string[] {
  return [...new Set<string>(elements.map(({ $ }) => $['android:name']))].sort();
}
