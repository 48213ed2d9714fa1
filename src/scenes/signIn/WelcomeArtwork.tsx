import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, Path, RadialGradient, Stop} from 'react-native-svg';

import {BallShape} from '@/components/GameBall/BallShape';
import {CueShape} from '@/components/Illustration/CueShape';
import {useTheme} from '@/theme';

import {useStyles} from './styles';

const SHOT_PATH = 'M112 232 168 160l46 40 62-88';

/** A shot that rebounds upwards like a rating line. */
export function WelcomeArtwork() {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const glowId = useId();
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 350"
        style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop
              offset="0"
              stopColor={colors.primary}
              stopOpacity={isDark ? 0.6 : 0.28}
            />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={215} cy={175} r={175} fill={`url(#${glowId})`} />
        {[88, 118].map(radius => (
          <Circle
            key={radius}
            cx={268}
            cy={122}
            r={radius}
            fill="none"
            stroke={colors.highlightBorder}
            opacity={60 / radius}
          />
        ))}
        <Path
          d={SHOT_PATH}
          fill="none"
          stroke={colors.link}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <CueShape x={91} y={259} angle={128} length={112} />
        <BallShape x={112} y={232} radius={27} material="ivory" />
        <BallShape x={104} y={104} radius={21} material="red" />
        <BallShape x={268} y={122} radius={60} material="black" />
      </Svg>
    </View>
  );
}
