import { test } from '@playwright/test';

import { openState, STATES } from './support/states';

const DEVICES = [
  { name: '320x568', width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { name: '390x844', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { name: '430x932', width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { name: 'large-text', width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 2 },
];

// Covers list layout and image decoding, which expose no completion event.
const SETTLE_TIMEOUT_MS = 500;

for (const { name: deviceName, width, height, insets, fontScale = 1 } of DEVICES) {
  test.describe(deviceName, () => {
    test.use({ viewport: { width, height } });

    for (const state of STATES) {
      test(state.name, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.addInitScript(scale => sessionStorage.setItem('fontScale', scale), fontScale);
        await openState(page, state);
        await page.evaluate(() => document.activeElement.blur());
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_TIMEOUT_MS);
          await page.screenshot({
            path: `screenshots/${deviceName}/${colorScheme}/${state.name}.png`,
          });
        }
      });
    }
  });
}
