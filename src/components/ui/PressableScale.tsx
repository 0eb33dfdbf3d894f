import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control. With reduced motion, a press only dims it. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps): ReactNode {
  const pressedScale = useReducedMotion() ? 1 : 0.96;
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, 0.85]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 80 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 160 }))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
