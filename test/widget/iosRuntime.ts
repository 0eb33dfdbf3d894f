import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function readPackageFile(filePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, 'node_modules', filePath), 'utf8');
}

function buildRuntimeBundle(bundlePath: string): void {
  // Jest workers can build concurrently, so each writes its own file and renames it.
  const outputPath = `${bundlePath}.${process.pid}`;
  const scriptPath = 'node_modules/expo-widgets/scripts/build-bundle.mjs';
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  execFileSync(process.execPath, [scriptPath, PROJECT_ROOT, '--bundle-output', outputPath], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  renameSync(outputPath, bundlePath);
}

function readRuntimeBundle(): string {
  const versions = ['expo-widgets', '@expo/ui'].map(
    packageName => JSON.parse(readPackageFile(`${packageName}/package.json`)).version,
  );
  const fileName = `widget-runtime-${versions.join('-')}.js`;
  const bundlePath = path.join(PROJECT_ROOT, 'node_modules/.cache/tenmoon', fileName);
  if (!existsSync(bundlePath)) buildRuntimeBundle(bundlePath);
  return readFileSync(bundlePath, 'utf8');
}

const context = vm.createContext();
vm.runInContext(readRuntimeBundle(), context);

/** Makes the same calls as WidgetsJSRuntime.swift, and returns the root node. */
export function evaluateLayout(layoutSource: string, props: object, environment: object) {
  context.__expoWidgetLayout = vm.runInContext(`(${layoutSource})`, context);
  return context.__expoWidgetRender(props, environment);
}
