import { createPregnancy, type Pregnancy } from 'src/domain/pregnancy';
import type { WidgetSource } from 'src/widget/snapshot';

/** Due on 2026-10-08. */
export const TRACKED_PREGNANCY = createPregnancy(
  { method: 'lmp', inputDate: '2026-01-01', cycleLengthDays: 28, scanWeeks: null, scanDays: null },
  'pregnancy-1',
  '2026-02-01T12:00:00.000Z',
);

export const BORN_PREGNANCY: Pregnancy = {
  ...TRACKED_PREGNANCY,
  outcome: { type: 'birth', birthDate: '2026-10-02', recordedAt: '2026-10-03T12:00:00.000Z' },
};

export const STOPPED_PREGNANCY: Pregnancy = {
  ...TRACKED_PREGNANCY,
  outcome: { type: 'stopped', recordedAt: '2026-04-01T12:00:00.000Z' },
};

export function createSource(overrides: Partial<WidgetSource> = {}): WidgetSource {
  return {
    pregnancy: TRACKED_PREGNANCY,
    theme: 'system',
    currentDate: '2026-05-01',
    timeZone: 'UTC',
    locale: 'en-US',
    ...overrides,
  };
}
