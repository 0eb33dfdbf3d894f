import type { WidgetTimelineEntry } from 'expo-widgets';

import { addCalendarDays } from 'src/domain/calendarDate';
import { getStartOfLocalDay } from 'src/domain/localTime';
import { getTrackedPregnancy } from 'src/domain/pregnancy';

import { WIDGET_URL } from '../identifiers';
import { getWidgetPalettes, MONOCHROME_PALETTE } from '../palette';
import {
  getDueDateSnapshot,
  getWidgetSnapshot,
  type WidgetSnapshot,
  type WidgetSource,
} from '../snapshot';
import type { IosWidgetProps } from './layout';

/** WidgetKit renders every entry in advance, within the extension's 30 MB memory limit. */
const TIMELINE_DAY_COUNT = 60;

function advanceSource(source: WidgetSource, dayCount: number): WidgetSource {
  return { ...source, currentDate: addCalendarDays(source.currentDate, dayCount) };
}

function getDailySnapshots(source: WidgetSource): WidgetSnapshot[] {
  const pregnancy = getTrackedPregnancy(source.pregnancy);
  if (!pregnancy) return [getWidgetSnapshot(source)];
  return [
    ...Array.from({ length: TIMELINE_DAY_COUNT }, (_, dayIndex) =>
      getWidgetSnapshot(advanceSource(source, dayIndex)),
    ),
    // The last entry stays on screen until the app opens, so an age in it would become wrong.
    getDueDateSnapshot(advanceSource(source, TIMELINE_DAY_COUNT), pregnancy.dueDate),
  ];
}

export function createTimeline(source: WidgetSource): WidgetTimelineEntry<IosWidgetProps>[] {
  return getDailySnapshots(source).map(snapshot => ({
    date: new Date(getStartOfLocalDay(snapshot.computedOn, source.timeZone)),
    props: {
      snapshot,
      palettes: getWidgetPalettes(snapshot.theme),
      monochromePalette: MONOCHROME_PALETTE,
      url: WIDGET_URL,
    },
  }));
}
