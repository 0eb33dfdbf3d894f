import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from 'src/components/ui/GradientFill';
import { Icon } from 'src/components/ui/Icon';
import { PressableScale } from 'src/components/ui/PressableScale';
import { ProgressRing } from 'src/components/ui/ProgressRing';
import { Text } from 'src/components/ui/Text';
import type { PregnancyProgress } from 'src/domain/progress';
import {
  formatAge,
  formatCountdown,
  formatSpokenAge,
  TRIMESTER_NAMES,
} from 'src/domain/progressText';
import { useDateFormatter } from 'src/hooks/useDateFormatter';
import { RADIUS, SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';
import { createStyleHook } from 'src/theme/useTheme';

interface ProgressHeroProps {
  progress: PregnancyProgress;
}

const NO_AGE_TITLE = 'Past your due date';

function AgeSummary({ progress: { age, trimester } }: ProgressHeroProps): ReactNode {
  const styles = useStyles();
  const { isNarrow, hasLargeText } = useScreenSize();
  if (!age)
    return (
      <Text variant="title" color="onGradient" style={styles.noAgeTitle}>
        {NO_AGE_TITLE}
      </Text>
    );
  return (
    <View style={styles.age}>
      <View style={styles.badge}>
        <Text variant="label" color="onGradient" maxFontSizeMultiplier={1.5}>
          {TRIMESTER_NAMES[trimester]}
        </Text>
      </View>
      <Text variant={isNarrow || hasLargeText ? 'displaySmall' : 'display'} color="onGradient">
        {formatAge(age)}
      </Text>
      <View style={styles.ageCaption}>
        <Text variant="caption" color="onGradient">
          {formatSpokenAge(age)}
        </Text>
        {!hasLargeText && <Icon icon={Info} color="onGradient" size={14} />}
      </View>
    </View>
  );
}

export function ProgressHero({ progress }: ProgressHeroProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isNarrow, hasLargeText } = useScreenSize();
  const { age, trimester, percent } = progress;
  const dueDateText = useDateFormatter().formatDate(progress.dueDate);
  const countdownText = formatCountdown(progress.daysToGo);
  const spokenAge = age ? `${formatSpokenAge(age)}. ${TRIMESTER_NAMES[trimester]}` : NO_AGE_TITLE;

  return (
    <PressableScale
      aria-label={`${spokenAge}. Due ${dueDateText}. ${countdownText}. ${percent}% of 40 weeks.`}
      accessibilityHint="Explains how your dates are worked out"
      onPress={() => navigation.navigate('DatingExplanation')}
      style={styles.hero}>
      <GradientFill borderRadius={RADIUS.hero} />
      <View style={[StyleSheet.absoluteFill, styles.clip]}>
        <View style={styles.decorativeCircle} />
      </View>
      <View style={styles.top}>
        <AgeSummary progress={progress} />
        <ProgressRing
          percent={percent}
          size={isNarrow || hasLargeText ? 84 : 104}
          color="onGradient"
          trackColor="gradientTrack"
        />
      </View>
      <View style={styles.dates}>
        <View style={styles.date}>
          <Text variant="caption" color="onGradient">
            Due date
          </Text>
          <Text variant="bodyStrong" color="onGradient">
            {dueDateText}
          </Text>
        </View>
        <View style={styles.date}>
          <Text variant="caption" color="onGradient">
            Countdown
          </Text>
          <Text variant="bodyStrong" color="onGradient">
            {countdownText}
          </Text>
        </View>
      </View>
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  hero: {
    padding: SPACING.xl,
    gap: SPACING.md,
    borderRadius: RADIUS.hero,
    boxShadow: shadows.primary,
  },
  clip: { borderRadius: RADIUS.hero, overflow: 'hidden' },
  decorativeCircle: {
    position: 'absolute',
    right: -60,
    bottom: -100,
    width: 220,
    height: 220,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.gradientHighlight,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.gradientTrack,
  },
  age: { flex: 1, alignItems: 'flex-start', gap: 2 },
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  date: { minWidth: '46%', maxWidth: '100%' },
  noAgeTitle: { flex: 1 },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.gradientShade,
  },
  ageCaption: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
