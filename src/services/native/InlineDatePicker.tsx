import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from 'src/components/ui/Button';
import type { DatePickerProps } from 'src/services/types';
import { useTheme } from 'src/theme/useTheme';

import { getUtcPickerProps } from './utcPickerProps';

/** The iOS calendar always shows a selection and emits no event for it, so a button confirms it. */
export function InlineDatePicker({
  label,
  value,
  currentDate,
  formatDate,
  onChange,
}: DatePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <>
      <DateTimePicker
        {...getUtcPickerProps(value ?? currentDate, onChange)}
        accessibilityLabel={label}
        display="inline"
        accentColor={colors.primary}
        themeVariant={scheme}
        style={styles.calendar}
      />
      {value === null && (
        <Button
          label={`Use today, ${formatDate(currentDate)}`}
          variant="tonal"
          isCompact
          onPress={() => onChange(currentDate)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
