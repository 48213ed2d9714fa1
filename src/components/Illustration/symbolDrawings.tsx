import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';

import {materials, useTheme} from '@/theme';

import {BallShape} from '../GameBall/BallShape';
import {CueShape} from './CueShape';

const ROUND_STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export function TrophyDrawing() {
  const {gold, wood} = materials;
  return (
    <G>
      <Path
        {...ROUND_STROKE}
        d="M57 28H43c0 17 7 26 20 28M103 28h14c0 17-7 26-20 28"
        stroke={gold.dark}
        strokeWidth={5}
      />
      <Path d="M75 68h10l3 22H72Z" fill={gold.dark} />
      <Path d="M55 18h50v28a25 25 0 0 1-50 0Z" fill={gold.base} />
      <Path
        {...ROUND_STROKE}
        d="M62 25v20"
        stroke={gold.light}
        strokeWidth={3}
      />
      <Rect x={60} y={88} width={40} height={14} rx={4} fill={wood.base} />
      <Rect x={71} y={93} width={18} height={4} rx={2} fill={gold.light} />
      <BallShape x={81} y={43} radius={12} material="black" />
    </G>
  );
}

export function ChartDrawing() {
  const {colors} = useTheme();
  return (
    <G>
      <Path
        {...ROUND_STROKE}
        d="M26 22v76h110"
        stroke={colors.strongBorder}
        strokeWidth={2}
      />
      <Path
        {...ROUND_STROKE}
        d="M42 82 66 58l20 14 32-34"
        stroke={colors.link}
        strokeWidth={3}
        strokeDasharray="0.1 7"
      />
      <BallShape x={42} y={82} radius={8} material="ivory" />
      <BallShape x={66} y={58} radius={6} material="red" />
      <BallShape x={120} y={36} radius={14} material="black" />
    </G>
  );
}

export function PlayersDrawing() {
  return (
    <G>
      <CueShape x={112} y={14} angle={125} length={112} />
      <CueShape x={48} y={14} angle={55} length={112} />
      <BallShape x={42} y={60} radius={16} material="ivory" />
      <BallShape x={118} y={60} radius={16} material="red" />
    </G>
  );
}

export function SearchDrawing() {
  return (
    <G>
      <Path
        {...ROUND_STROKE}
        d="m98 77 23 23"
        stroke={materials.wood.base}
        strokeWidth={10}
      />
      <Circle
        cx={74}
        cy={53}
        r={32}
        fill="none"
        stroke={materials.steel.base}
        strokeWidth={6}
      />
      <BallShape x={74} y={53} radius={19} material="black" />
    </G>
  );
}

export function BellDrawing() {
  const {gold} = materials;
  return (
    <G>
      <BallShape x={80} y={90} radius={12} material="red" />
      <Circle cx={80} cy={21} r={5} fill={gold.dark} />
      <Path
        d="M80 22c-16 0-26 12-26 28v16l-8 13q-2 5 4 5h60q6 0 4-5l-8-13V50c0-16-10-28-26-28Z"
        fill={gold.base}
      />
      <Path
        {...ROUND_STROKE}
        d="M62 52c0-10 4-17 11-20"
        stroke={gold.light}
        strokeWidth={3}
      />
      <Path
        {...ROUND_STROKE}
        d="M44 30q-8 10-8 22M116 30q8 10 8 22"
        stroke={gold.dark}
        strokeWidth={3}
      />
    </G>
  );
}

export function MapDrawing() {
  const {colors} = useTheme();
  return (
    <G>
      <Ellipse
        {...ROUND_STROKE}
        cx={80}
        cy={97}
        rx={42}
        ry={10}
        stroke={colors.mutedText}
        strokeWidth={2}
        strokeDasharray="0.1 6"
      />
      <Path
        d="M80 98C62 76 51 62 51 45a29 29 0 0 1 58 0c0 17-11 31-29 53Z"
        fill={materials.red.base}
      />
      <BallShape x={80} y={45} radius={18} material="black" />
    </G>
  );
}

export function ShieldDrawing() {
  const {steel, green} = materials;
  return (
    <G>
      <Path
        d="M80 15c11 8 23 11 35 12v30c0 23-14 39-35 48-21-9-35-25-35-48V27c12-1 24-4 35-12Z"
        fill={steel.dark}
        stroke={steel.base}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <BallShape x={80} y={57} radius={21} material="ivory" />
      <Path
        {...ROUND_STROKE}
        d="m70 58 7 7 13-15"
        stroke={green.base}
        strokeWidth={5}
      />
    </G>
  );
}

export function OfflineDrawing() {
  const {colors} = useTheme();
  return (
    <G>
      <Path
        {...ROUND_STROKE}
        d="M58 66a31 31 0 0 1 44 0M45 53a50 50 0 0 1 70 0M32 40a68 68 0 0 1 96 0"
        stroke={materials.steel.dark}
        strokeWidth={6}
      />
      <Path
        {...ROUND_STROKE}
        d="m50 18 66 68"
        stroke={colors.link}
        strokeWidth={5}
      />
      <BallShape x={80} y={88} radius={14} material="ivory" />
    </G>
  );
}
