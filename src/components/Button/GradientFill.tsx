import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {mainButtonColors} from '@/theme';

import {useStyles} from './styles';

export function GradientFill() {
  const styles = useStyles();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.gradientFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.4" x2="1" y2="0.6">
            <Stop offset="0" stopColor={mainButtonColors.edgeStart} />
            <Stop offset="0.5" stopColor={mainButtonColors.center} />
            <Stop offset="1" stopColor={mainButtonColors.edgeEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
