import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const PORT = Number(process.env.PREVIEW_PORT ?? 8097);

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory => ['chromium', 'chromium-browser'].map(name => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) throw new Error('No chromium on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Phones do not hint glyphs, and hinting changes where lines break.
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: { command: `sirv dev/dist --dev --quiet --port ${PORT}`, port: PORT },
});
