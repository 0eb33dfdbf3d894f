import { createWidget } from 'expo-widgets';

import { IOS_WIDGET_NAME } from 'src/widget/identifiers';
import { renderIosWidget } from 'src/widget/ios/layout';
import { createTimeline } from 'src/widget/ios/timeline';

import type { Widget } from '../types';

const iosWidget = createWidget(IOS_WIDGET_NAME, renderIosWidget);

export const nativeWidget: Widget = {
  async update(source) {
    iosWidget.updateTimeline(createTimeline(source));
  },
};

export function registerWidget(): void {
  // iOS has no background task to register: the extension reads the stored timeline.
}
