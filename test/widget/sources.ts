import { buildPregnancy } from 'dev/samples/sampleRecords';
import type { Pregnancy } from 'src/domain/pregnancy';
import type { WidgetSource } from 'src/widget/snapshot';

/** Due on 2026-10-08. */
export const TRACKED_PREGNANCY = buildPregnancy('2026-01-01');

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
