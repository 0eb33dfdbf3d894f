import { ACCEPTED_SETTINGS, buildPregnancy } from 'dev/samples/sampleRecords';

import { renderApp } from './renderApp';

/**
 * Renders the app with an LMP of 2026-01-01, due 2026-10-08, at noon UTC on day ageDays of that
 * pregnancy. The default is 2026-05-01, which is 17w 1d. Other options go to renderApp.
 */
export function renderPregnancy({
  ageDays = 120,
  outcome = null,
  settings,
  records,
  ...options
} = {}) {
  return renderApp({
    now: Date.UTC(2026, 0, 1 + ageDays, 12),
    records: {
      pregnancy: buildPregnancy('2026-01-01', { outcome }),
      settings: { ...ACCEPTED_SETTINGS, ...settings },
      ...records,
    },
    ...options,
  });
}
