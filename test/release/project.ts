import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'plugins',
  'src',
];

/** Runs a command of an installed package offline, and returns its standard output. */
export function runPackageCommand(commandLine: string[], workingDirectory = PROJECT_ROOT): string {
  const [command, ...commandArguments] = commandLine;
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', command), commandArguments, {
    cwd: workingDirectory,
    env: {
      ...process.env,
      CI: '1',
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** The directory is removed after the tests of the calling file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'tenmoon-release-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs prebuild in a copy of the project, so the checkout's android/ and ios/ stay untouched. */
export function generateNativeProject(platform: 'android' | 'ios') {
  const directory = createTemporaryDirectory();
  beforeAll(() => {
    for (const name of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
    runPackageCommand(['expo', 'prebuild', '--no-install', '--platform', platform], directory);
  });

  const resolvePath = (filePath: string) => path.join(directory, platform, filePath);
  return {
    resolvePath,
    readFile: (filePath: string) => readFileSync(resolvePath(filePath), 'utf8'),
  };
}
