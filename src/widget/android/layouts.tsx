// The library calls these components as plain functions: hooks, fragments and null results throw.
import type { ReactElement } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';

import type { WidgetPalette } from '../palette';
import type { MessageSnapshot, ProgressSnapshot } from '../snapshot';
import { createIconSvg, createRingSvg } from './graphics';
import type { WidgetStyles } from './styles';

interface LayoutProps<Snapshot> {
  snapshot: Snapshot;
  palette: WidgetPalette;
  styles: WidgetStyles;
}

/** Text is sized to fill the widget, so the system font scale would clip it. */
function FixedText(props: TextWidgetProps): ReactElement {
  return <TextWidget {...props} allowFontScaling={false} />;
}

export function SmallLayout({ snapshot, styles }: LayoutProps<ProgressSnapshot>): ReactElement {
  return (
    <FlexWidget style={styles.column}>
      <FixedText text={snapshot.shortTrimesterText.toUpperCase()} style={styles.trimester} />
      <FlexWidget>
        <FixedText text={snapshot.ageText} style={styles.smallAge} />
        <FixedText text={snapshot.countdownText} style={styles.detail} />
      </FlexWidget>
      <FlexWidget style={styles.track}>
        <FlexWidget style={{ ...styles.bar, width: 0, flex: snapshot.percent }} />
        <FlexWidget style={{ width: 0, flex: 100 - snapshot.percent }} />
      </FlexWidget>
    </FlexWidget>
  );
}

export function MediumLayout({
  snapshot,
  palette,
  styles,
}: LayoutProps<ProgressSnapshot>): ReactElement {
  return (
    <FlexWidget style={styles.row}>
      <FlexWidget>
        <FixedText text={snapshot.trimesterText.toUpperCase()} style={styles.trimester} />
        <FixedText text={snapshot.ageText} style={styles.mediumAge} />
        <FixedText text={snapshot.countdownText} style={styles.title} />
        <FixedText text={snapshot.dueDateText} style={styles.detail} />
      </FlexWidget>
      <OverlapWidget style={styles.ring}>
        <SvgWidget svg={createRingSvg(snapshot.percent, palette)} style={styles.ring} />
        <FlexWidget style={styles.centered}>
          <FixedText text={snapshot.percentText} style={styles.percent} />
        </FlexWidget>
      </OverlapWidget>
    </FlexWidget>
  );
}

export function MessageLayout({
  snapshot,
  palette,
  styles,
}: LayoutProps<MessageSnapshot>): ReactElement {
  return (
    <FlexWidget style={styles.centered}>
      <FlexWidget style={styles.iconTile}>
        <SvgWidget svg={createIconSvg(snapshot.icon, palette.primary)} style={styles.icon} />
      </FlexWidget>
      <FixedText text={snapshot.title} style={styles.title} />
      {snapshot.detail && <FixedText text={snapshot.detail} style={styles.detail} />}
    </FlexWidget>
  );
}
