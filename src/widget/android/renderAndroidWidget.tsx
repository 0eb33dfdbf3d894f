import type { ReactElement } from 'react';
import {
  FlexWidget,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { WIDGET_URL } from '../identifiers';
import { getWidgetPalettes, type WidgetPalette } from '../palette';
import type { WidgetSnapshot } from '../snapshot';
import { MediumLayout, MessageLayout, SmallLayout } from './layouts';
import { createWidgetStyles } from './styles';

type SizeDp = Pick<WidgetInfo, 'width' | 'height'>;

// The sizes that hold each layout's longest text at scale 1.
const SMALL_BASE_SIZE: SizeDp = { width: 140, height: 136 };
const MEDIUM_BASE_SIZE: SizeDp = { width: 280, height: 152 };

const MEDIUM_MIN_WIDTH_DP = 250;
const MAX_SCALE = 1.25;

/** Launchers differ in cell size, so a layout is scaled to the size that the launcher reports. */
function getScale(size: SizeDp, baseSize: SizeDp): number {
  return Math.min(size.width / baseSize.width, size.height / baseSize.height, MAX_SCALE);
}

function renderCard(snapshot: WidgetSnapshot, size: SizeDp, palette: WidgetPalette): ReactElement {
  const isMedium = size.width >= MEDIUM_MIN_WIDTH_DP;
  const ProgressLayout = isMedium ? MediumLayout : SmallLayout;
  const scale = getScale(size, isMedium ? MEDIUM_BASE_SIZE : SMALL_BASE_SIZE);
  const styles = createWidgetStyles(palette, scale);
  return (
    <FlexWidget
      style={styles.card}
      accessibilityLabel={snapshot.spokenLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_URL }}>
      {snapshot.type === 'progress' ? (
        <ProgressLayout snapshot={snapshot} palette={palette} styles={styles} />
      ) : (
        <MessageLayout snapshot={snapshot} palette={palette} styles={styles} />
      )}
    </FlexWidget>
  );
}

export function renderAndroidWidget(snapshot: WidgetSnapshot, size: SizeDp): WidgetRepresentation {
  const { light, dark } = getWidgetPalettes(snapshot.theme);
  return { light: renderCard(snapshot, size, light), dark: renderCard(snapshot, size, dark) };
}
