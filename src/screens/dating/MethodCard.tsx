import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Droplet from 'lucide-react-native/icons/droplet';
import Microscope from 'lucide-react-native/icons/microscope';
import ScanHeart from 'lucide-react-native/icons/scan-heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from 'src/components/ui/Card';
import { IconTile, type IconTileProps } from 'src/components/ui/IconTile';
import { Text } from 'src/components/ui/Text';
import { DATING_METHOD_TEXTS } from 'src/content/datingMethods';
import type { DatingMethod } from 'src/domain/dating';
import { SPACING } from 'src/theme/metrics';

interface MethodCardProps {
  method: DatingMethod;
  isInUse: boolean;
  onPress: () => void;
}

const METHOD_ICONS: Record<DatingMethod, IconTileProps> = {
  lmp: { icon: Droplet, tone: 'primary' },
  dueDate: { icon: CalendarCheck, tone: 'tertiary' },
  ultrasound: { icon: ScanHeart, tone: 'secondary' },
  conception: { icon: Sparkles, tone: 'warning' },
  ivf3: { icon: TestTube, tone: 'primary' },
  ivf5: { icon: Microscope, tone: 'tertiary' },
};

export function MethodCard({ method, isInUse, onPress }: MethodCardProps): ReactNode {
  const { title, subtitle } = DATING_METHOD_TEXTS[method];
  return (
    <Card
      aria-label={`${title}, ${subtitle}${isInUse ? ', in use' : ''}`}
      onPress={onPress}
      style={styles.card}>
      <View style={styles.top}>
        <IconTile {...METHOD_ICONS[method]} />
        {isInUse && (
          <Text variant="label" color="primary">
            In use
          </Text>
        )}
      </View>
      <View>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondaryText" style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md },
  top: { flexDirection: 'row', justifyContent: 'space-between' },
  // Two lines, so that every card has the same height.
  subtitle: { minHeight: 36 },
});
