import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { getLocalDate } from 'src/domain/localTime';
import { renderAndroidWidget } from 'src/widget/android/renderAndroidWidget';
import { ANDROID_WIDGET_NAMES } from 'src/widget/identifiers';
import {
  getUnavailableSnapshot,
  getWidgetSnapshot,
  type WidgetSnapshot,
} from 'src/widget/snapshot';

import { createRecordStorage } from '../recordStorage';
import { systemClock } from '../systemClock';
import type { Widget } from '../types';

async function loadSnapshot(): Promise<WidgetSnapshot> {
  const timeZone = systemClock.getTimeZone();
  const currentDate = getLocalDate(systemClock.getNow(), timeZone);
  try {
    const storage = createRecordStorage(AsyncStorage);
    const { records } = await storage.loadRecords(['pregnancy', 'settings']);
    return getWidgetSnapshot({
      pregnancy: records.pregnancy,
      theme: records.settings.theme,
      currentDate,
      timeZone,
      locale: systemClock.getLocale(),
    });
  } catch (error) {
    console.warn(error);
    return getUnavailableSnapshot(currentDate);
  }
}

export const nativeWidget: Widget = {
  async update(source) {
    const snapshot = getWidgetSnapshot(source);
    await Promise.all(
      Object.values(ANDROID_WIDGET_NAMES).map(widgetName =>
        requestWidgetUpdate({
          widgetName,
          renderWidget: widgetInfo => renderAndroidWidget(snapshot, widgetInfo),
        }),
      ),
    );
  },
};

export function registerWidget(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderAndroidWidget(await loadSnapshot(), widgetInfo));
  });
}
