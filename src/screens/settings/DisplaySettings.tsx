import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from 'src/components/ui/ListGroup';
import { ListRow } from 'src/components/ui/ListRow';
import { SegmentedControl, type SegmentOption } from 'src/components/ui/SegmentedControl';
import { Text } from 'src/components/ui/Text';
import type { ThemePreference, UnitSystem } from 'src/domain/settings';
import { useActions, useStoreState } from 'src/hooks/useAppStore';
import { SPACING } from 'src/theme/metrics';

const THEME_OPTIONS: SegmentOption<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const UNIT_OPTIONS: SegmentOption<UnitSystem>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export function DisplaySettings(): ReactNode {
  const navigation = useNavigation();
  const { updateSettings } = useActions();
  const settings = useStoreState(state => state.settings);
  return (
    <ListGroup label="Display">
      <View style={styles.controls}>
        <Text variant="captionStrong">Theme</Text>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={theme => updateSettings({ theme })}
        />
        <Text variant="captionStrong">Units</Text>
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={settings.units}
          onChange={units => updateSettings({ units })}
        />
      </View>
      <ListRow
        icon={LayoutGrid}
        tone="secondary"
        title="Add the widget"
        subtitle="Tenmoon on your home screen"
        onPress={() => navigation.navigate('WidgetHelp')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
