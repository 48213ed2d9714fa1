import {useEffect, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {translateMessage} from '@/i18n';

interface PulseProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const PULSE_DURATION_MS = 800;
const MINIMUM_OPACITY = 0.55;

export function Pulse({style, children}: PulseProps) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    const fade = withTiming(MINIMUM_OPACITY, {duration: PULSE_DURATION_MS});
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={translateMessage('common.loading')}
      style={[style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
