import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from 'src/components/ui/Card';
import { Columns } from 'src/components/ui/Columns';
import { Icon } from 'src/components/ui/Icon';
import type { IconTileProps } from 'src/components/ui/IconTile';
import { Illustration } from 'src/components/ui/Illustration';
import { Text } from 'src/components/ui/Text';
import {
  formatComparison,
  getMeasurements,
  LENGTH_BASIS_LABELS,
  type Measurement,
} from 'src/content/sizeText';
import type { WeekContent, WeekSize } from 'src/content/types';
import { WEEK_IMAGES } from 'src/content/weekImages';
import { useStoreState } from 'src/hooks/useAppStore';
import type { Tone } from 'src/theme/colors';
import { RADIUS, SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';
import { createStyleHook } from 'src/theme/useTheme';

interface SizePanelProps {
  content: WeekContent;
}

interface MeasurementTilesProps {
  size: WeekSize;
  tone: Tone;
}

function MeasurementTile({
  icon,
  tone,
  label,
  value,
  spokenValue,
}: Measurement & IconTileProps): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useScreenSize();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spokenValue}`}
      style={styles.measurement}>
      {!isNarrow && <Icon icon={icon} color={tone} />}
      <View style={styles.measurementTexts}>
        <Text variant="rowStrong">{value}</Text>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      </View>
    </View>
  );
}

function MeasurementTiles({ size, tone }: MeasurementTilesProps): ReactNode {
  const units = useStoreState(state => state.settings.units);
  const [length, weight] = getMeasurements(size, units);
  return (
    <Columns gap={SPACING.sm}>
      <MeasurementTile
        {...length}
        label={LENGTH_BASIS_LABELS[size.lengthBasis]}
        icon={Ruler}
        tone={tone}
      />
      <MeasurementTile {...weight} icon={Weight} tone={tone} />
    </Columns>
  );
}

export function SizePanel({ content }: SizePanelProps): ReactNode {
  const styles = useStyles();
  const { isShort } = useScreenSize();
  const { source, tone } = WEEK_IMAGES[content.imageKey];
  return (
    <Card tone={tone} style={styles.panel}>
      <View style={styles.disc}>
        <Illustration source={source} size={isShort ? 140 : 192} />
      </View>
      <View accessible>
        <Text variant="label" color={tone} align="center">
          {formatComparison(content)}
        </Text>
        <Text variant={isShort ? 'titleSmall' : 'title'} align="center">
          {content.sizeObject}
        </Text>
      </View>
      {content.size && <MeasurementTiles size={content.size} tone={tone} />}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: { gap: SPACING.md, borderRadius: RADIUS.hero },
  disc: {
    alignSelf: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.illustrationDisc,
  },
  measurement: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
  },
  measurementTexts: { flex: 1 },
}));
