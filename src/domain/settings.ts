import { z } from 'zod/v3';

import { instantSchema } from './instant';

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  units: z.enum(['metric', 'imperial']),
  disclaimerAcceptedAt: instantSchema.nullable(),
  /** Null until the user picks a schedule. */
  careSchedule: z.enum(['us', 'uk']).nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemePreference = Settings['theme'];
export type UnitSystem = Settings['units'];
export type CareSchedule = NonNullable<Settings['careSchedule']>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  units: 'metric',
  disclaimerAcceptedAt: null,
  careSchedule: null,
};

export function getCareSchedule(settings: Settings, locale: string): CareSchedule {
  return settings.careSchedule ?? (locale.includes('-GB') ? 'uk' : 'us');
}
