import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, Ellipse, RadialGradient, Stop} from 'react-native-svg';

import {useTheme} from '@/theme';

import {
  BellDrawing,
  ChartDrawing,
  MapDrawing,
  OfflineDrawing,
  PlayersDrawing,
  SearchDrawing,
  ShieldDrawing,
  TrophyDrawing,
} from './symbolDrawings';
import {
  CueDrawing,
  PocketDrawing,
  RackDrawing,
  TableDrawing,
} from './tableDrawings';

const DRAWINGS = {
  rack: RackDrawing,
  cue: CueDrawing,
  table: TableDrawing,
  pocket: PocketDrawing,
  trophy: TrophyDrawing,
  chart: ChartDrawing,
  players: PlayersDrawing,
  search: SearchDrawing,
  bell: BellDrawing,
  map: MapDrawing,
  shield: ShieldDrawing,
  offline: OfflineDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

interface IllustrationProps {
  name: IllustrationName;
  width: number;
}

/** Every drawing uses a 160 × 120 canvas. */
export function Illustration({name, width}: IllustrationProps) {
  const {colors, isDark} = useTheme();
  const glowId = useId();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 160 120">
        <Defs>
          <RadialGradient id={glowId}>
            <Stop
              offset="0"
              stopColor={colors.primary}
              stopOpacity={isDark ? 0.42 : 0.2}
            />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={80} cy={60} rx={80} ry={60} fill={`url(#${glowId})`} />
        <Drawing />
      </Svg>
    </View>
  );
}
