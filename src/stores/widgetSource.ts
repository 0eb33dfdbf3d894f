import type { WidgetSource } from 'src/widget/snapshot';

import type { StoreState } from './types';

export function selectWidgetSource(state: StoreState): WidgetSource {
  const { pregnancy, settings, currentDate, timeZone, locale } = state;
  return { pregnancy, theme: settings.theme, currentDate, timeZone, locale };
}
