import type { ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from 'src/theme/metrics';
import { getMaxFontScale, TYPOGRAPHY } from 'src/theme/typography';
import { createStyleHook, useTheme } from 'src/theme/useTheme';

import { FieldError } from './FieldError';
import { SectionLabel } from './SectionLabel';

interface TextFieldProps extends TextInputProps {
  label: string;
  detail?: string;
  error?: string;
}

export function TextField({ label, detail, error, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <SectionLabel label={label} detail={detail} />
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        // iOS takes its caret color from selectionColor.
        selectionColor={Platform.select({ ios: colors.primary })}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          error !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: SPACING.sm },
  // No lineHeight: on iOS it displaces the text of a single-line input.
  input: {
    minHeight: CONTROL_HEIGHT,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.tile,
    color: colors.text,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 84, maxHeight: 140, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error },
}));
