import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IntegerRange } from 'src/domain/dating';
import { CONTROL_HEIGHT, RADIUS } from 'src/theme/metrics';
import { TYPOGRAPHY } from 'src/theme/typography';
import { createStyleHook, useTheme } from 'src/theme/useTheme';

interface NumberPickerProps {
  label: string;
  range: IntegerRange;
  value: number | null;
  /** Adds a first item that stands for a null value. */
  placeholder?: string;
  formatValue: (value: number) => string;
  onChange: (value: number | null) => void;
}

/** A wheel on iOS and a dropdown on Android. */
export function NumberPicker({
  label,
  range,
  value,
  placeholder,
  formatValue,
  onChange,
}: NumberPickerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const values = Array.from({ length: range.max - range.min + 1 }, (_, index) => range.min + index);
  // Every item value is a string, because a selectedValue of another type selects item 0.
  return (
    <View style={styles.frame}>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={String(value ?? '')}
        onValueChange={text => onChange(text === '' ? null : Number(text))}
        dropdownIconColor={colors.primary}
        style={styles.picker}
        itemStyle={styles.wheel}>
        {placeholder !== undefined && <Picker.Item label={placeholder} value="" />}
        {values.map(itemValue => (
          <Picker.Item key={itemValue} label={formatValue(itemValue)} value={String(itemValue)} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  picker: { minHeight: CONTROL_HEIGHT, color: colors.primary },
  wheel: {
    height: 120,
    color: colors.primary,
    fontFamily: TYPOGRAPHY.bodyStrong.fontFamily,
    fontSize: 18,
  },
}));
