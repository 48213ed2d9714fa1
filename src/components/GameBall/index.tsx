import {View} from 'react-native';
import Svg from 'react-native-svg';

import type {Material} from '@/theme';
import type {GameType} from '@/utils/gameTypes';

import {BallShape} from './BallShape';

const BALL_MATERIALS: Record<GameType, Material> = {
  pool: 'black',
  pyramid: 'ivory',
  snooker: 'red',
};

interface GameBallProps {
  gameType: GameType;
  size?: number;
}

export function GameBall({gameType, size = 24}: GameBallProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 20 20">
        <BallShape
          x={10}
          y={10}
          radius={10}
          material={BALL_MATERIALS[gameType]}
        />
      </Svg>
    </View>
  );
}
