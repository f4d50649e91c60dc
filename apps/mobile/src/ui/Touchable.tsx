import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { PRESS_DURATION_MS } from './theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable that shrinks and dims while it is held. Its default role is `button`. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.15 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      {...props}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: PRESS_DURATION_MS / 2 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: PRESS_DURATION_MS }))}
      style={[style, pressStyle]}
    />
  );
}
