import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import type { ColorToken } from 'src/theme/colors';
import { useTheme } from 'src/theme/useTheme';

import { Text } from './Text';

interface ProgressRingProps {
  percent: number;
  size: number;
  color: ColorToken;
  trackColor: ColorToken;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({ percent, size, color, trackColor }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const center = size / 2;
  const strokeWidth = size / 12;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };

  const animatedPercent = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedPercent.get() / 100),
  }));
  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: 900, easing: Easing.out(Easing.cubic) }));
  }, [animatedPercent, percent]);

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <Text
        variant={size < 100 ? 'heading' : 'titleSmall'}
        color={color}
        maxFontSizeMultiplier={1.1}>{`${percent}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
