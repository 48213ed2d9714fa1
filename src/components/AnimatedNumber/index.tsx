import {useEffect, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {formatInteger} from '@/i18n';

import {Text, type TextProps} from '../Text';

interface AnimatedNumberProps extends Omit<TextProps, 'children'> {
  value: number;
  /** Counts from here on mount; by default only later changes are animated. */
  initialValue?: number;
}

const COUNT_DURATION_MS = 700;

export function AnimatedNumber({
  value,
  initialValue = value,
  variant = 'number',
  ...props
}: AnimatedNumberProps) {
  const isMotionReduced = useReducedMotion();
  const [displayedValue, setDisplayedValue] = useState(initialValue);
  const latestValue = useRef(initialValue);

  useEffect(() => {
    const startValue = latestValue.current;
    if (isMotionReduced || startValue === value) {
      return undefined;
    }
    const startedAt = Date.now();
    let frameId = requestAnimationFrame(function renderFrame() {
      const progress = Math.min(
        (Date.now() - startedAt) / COUNT_DURATION_MS,
        1,
      );
      const easedProgress = 1 - (1 - progress) ** 3;
      latestValue.current = Math.round(
        startValue + (value - startValue) * easedProgress,
      );
      setDisplayedValue(latestValue.current);
      if (progress < 1) {
        frameId = requestAnimationFrame(renderFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [value, isMotionReduced]);

  return (
    <Text variant={variant} {...props}>
      {formatInteger(isMotionReduced ? value : displayedValue)}
    </Text>
  );
}
