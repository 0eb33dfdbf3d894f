import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';
import { createStyleHook } from 'src/theme/useTheme';

import { Illustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  image: number;
  title: string;
  text: string;
  /** For an empty list that shares the screen with other content. */
  isCompact?: boolean;
  /** The next step. */
  children?: ReactNode;
}

export function EmptyState({
  image,
  title,
  text,
  isCompact = false,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { isShort } = useScreenSize();
  return (
    <View style={styles.container}>
      <View style={styles.disc}>
        <Illustration source={image} size={isShort || isCompact ? 84 : 148} />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="titleSmall" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  disc: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.secondaryContainer,
  },
  texts: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
}));
