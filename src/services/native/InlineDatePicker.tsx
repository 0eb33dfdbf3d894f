import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from 'src/components/ui/Button';
import type { DatePickerProps } from 'src/services/types';
import { SPACING } from 'src/theme/metrics';
import { useTheme } from 'src/theme/useTheme';

import { getNativePickerProps } from './nativePickerProps';

/** The iOS calendar always shows a selection and emits no event for it, so a button confirms it. */
export function InlineDatePicker(props: DatePickerProps): ReactNode {
  const { label, value, currentDate, formatDate, onChange } = props;
  const { colors, scheme } = useTheme();
  return (
    <>
      <View style={styles.container}>
        <DateTimePicker
          {...getNativePickerProps(props)}
          accessibilityLabel={label}
          display="inline"
          accentColor={colors.primary}
          themeVariant={scheme}
          style={styles.calendar}
        />
      </View>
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
  // The calendar needs 280 points, so it extends over the padding of the card around it.
  container: { alignItems: 'center', marginHorizontal: -SPACING.lg },
  calendar: { maxWidth: '100%' },
});
