import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import { Icon } from 'src/components/ui/Icon';
import { PressableScale } from 'src/components/ui/PressableScale';
import { Text } from 'src/components/ui/Text';
import type { DatePickerProps } from 'src/services/types';
import { CONTROL_HEIGHT, RADIUS, SPACING } from 'src/theme/metrics';
import { createStyleHook } from 'src/theme/useTheme';

import { getNativePickerProps } from './nativePickerProps';

/** A field that opens Android's date dialog. Cancelling the dialog keeps value. */
export function DialogDatePicker(props: DatePickerProps): ReactNode {
  const { label, value, formatDate } = props;
  const styles = useStyles();
  const text = value === null ? 'Choose a date' : formatDate(value);
  return (
    <PressableScale
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open(getNativePickerProps(props))}
      style={styles.field}>
      <Text variant="bodyStrong" color="primary" style={styles.text}>
        {text}
      </Text>
      <Icon icon={CalendarDays} color="primary" />
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
}));
