import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openState, STATES } from './support/states';

// Rules about HTML documents and keyboards, which have no counterpart on a phone.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

async function findAccessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const smallTargets = await page
    .locator('#root :is([role=button], [role=tab], [role=radio], input, select, textarea):visible')
    .evaluateAll(controls =>
      controls
        .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map(control => `target under 44 points: ${control.ariaLabel}`),
    );
  return [
    ...violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`)),
    ...smallTargets,
  ];
}

function recordErrorsAndRequests(page, baseUrl) {
  const events = [];
  page.on('pageerror', error => events.push(error.message));
  page.on('console', message => message.type() === 'error' && events.push(message.text()));
  page.on('request', request => {
    const isBundledFile =
      request.url().startsWith(baseUrl) && !['fetch', 'xhr'].includes(request.resourceType());
    if (!isBundledFile) events.push(`request: ${request.url()}`);
  });
  return events;
}

test.use({ viewport: { width: 320, height: 568 } });

for (const state of STATES) {
  test(`${state.name} has no accessibility fault`, async ({ page }) => {
    await openState(page, state);
    expect(await findAccessibilityFaults(page)).toEqual([]);
  });
}

// The render-failure sample throws on purpose.
for (const state of STATES.filter(({ sample }) => sample !== 'render-failure')) {
  test(`${state.name} opens without a network request or a logged error`, async ({
    page,
    baseURL,
  }) => {
    const events = recordErrorsAndRequests(page, baseURL);
    await openState(page, state);
    expect(events).toEqual([]);
  });
}
