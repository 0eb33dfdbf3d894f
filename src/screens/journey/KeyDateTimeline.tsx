import Flag from 'lucide-react-native/icons/flag';
import Plane from 'lucide-react-native/icons/plane';
import ScanHeart from 'lucide-react-native/icons/scan-heart';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile, type IconTileProps } from 'src/components/ui/IconTile';
import { SectionLabel } from 'src/components/ui/SectionLabel';
import type { KeyDate, ScheduledKeyDate } from 'src/domain/keyDates';
import { SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';
import { createStyleHook } from 'src/theme/useTheme';

import { KeyDateCard } from './KeyDateCard';

interface KeyDateTimelineProps {
  label: string;
  keyDates: ScheduledKeyDate[];
}

const CATEGORY_ICONS: Record<KeyDate['category'], IconTileProps> = {
  milestone: { icon: Flag, tone: 'primary' },
  visit: { icon: Stethoscope, tone: 'warning' },
  test: { icon: ScanHeart, tone: 'secondary' },
  vaccine: { icon: Syringe, tone: 'tertiary' },
  treatment: { icon: Syringe, tone: 'warning' },
  travel: { icon: Plane, tone: 'warning' },
};

export function KeyDateTimeline({ label, keyDates }: KeyDateTimelineProps): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useScreenSize();
  if (keyDates.length === 0) return null;
  return (
    <View style={styles.timeline}>
      <SectionLabel label={label} />
      {keyDates.map((keyDate, index) => (
        <View key={keyDate.title} style={styles.row}>
          {!hasLargeText && (
            <View style={styles.marker}>
              <IconTile {...CATEGORY_ICONS[keyDate.category]} />
              {index < keyDates.length - 1 && <View style={styles.connector} />}
            </View>
          )}
          <KeyDateCard keyDate={keyDate} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  timeline: { gap: SPACING.sm, marginTop: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.sm },
  marker: { alignItems: 'center', gap: SPACING.sm },
  connector: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.border },
}));
