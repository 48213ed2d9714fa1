import {Circle, G, Path, Rect} from 'react-native-svg';

import {materials, useTheme, type Material} from '@/theme';

import {BallShape} from '../GameBall/BallShape';
import {CueShape} from './CueShape';

const RACK_BALLS: {x: number; y: number; material: Material}[] = [
  {x: 80, y: 38, material: 'gold'},
  {x: 67, y: 60.5, material: 'red'},
  {x: 93, y: 60.5, material: 'ivory'},
  {x: 54, y: 83, material: 'ivory'},
  {x: 80, y: 83, material: 'black'},
  {x: 106, y: 83, material: 'red'},
];

const POCKET_XS = [27, 80, 133];
const POCKET_YS = [33, 87];

export function RackDrawing() {
  return (
    <G>
      <Path
        d="M65.3 29.5a17 17 0 0 1 29.4 0l26 45A17 17 0 0 1 106 100H54a17 17 0 0 1-14.7-25.5Z"
        fill="none"
        stroke={materials.wood.base}
        strokeWidth={4}
      />
      {RACK_BALLS.map(ball => (
        <BallShape key={`${ball.x}:${ball.y}`} radius={12.6} {...ball} />
      ))}
    </G>
  );
}

export function CueDrawing() {
  const {colors} = useTheme();
  return (
    <G>
      <Path
        d="M99 53 116 43"
        stroke={colors.mutedText}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray="0.1 5.5"
      />
      <CueShape x={68} y={71} angle={150} length={74} />
      <BallShape x={84} y={62} radius={14} material="ivory" />
      <BallShape x={131} y={34} radius={14} material="black" />
    </G>
  );
}

export function TableDrawing() {
  return (
    <G>
      <Rect
        x={17}
        y={23}
        width={126}
        height={74}
        rx={12}
        fill={materials.wood.dark}
      />
      <Rect
        x={25}
        y={31}
        width={110}
        height={58}
        rx={4}
        fill={materials.green.base}
      />
      <Path
        d="M52 31v58M52 48a12 12 0 0 0 0 24"
        fill="none"
        stroke={materials.ivory.base}
        opacity={0.4}
      />
      {POCKET_XS.flatMap(x =>
        POCKET_YS.map(y => (
          <Circle
            key={`${x}:${y}`}
            cx={x}
            cy={y}
            r={5}
            fill={materials.black.dark}
          />
        )),
      )}
      <BallShape x={52} y={66} radius={5.5} material="ivory" />
      <BallShape x={100} y={52} radius={5.5} material="red" />
      <BallShape x={114} y={68} radius={5.5} material="black" />
    </G>
  );
}

export function PocketDrawing() {
  return (
    <G>
      <Path
        d="M36 22h70a20 20 0 0 1 20 20v58H46a10 10 0 0 1-10-10Z"
        fill={materials.wood.dark}
      />
      <Path
        d="M36 35h77v65H46a10 10 0 0 1-10-10Z"
        fill={materials.green.base}
      />
      <Circle
        cx={104}
        cy={44}
        r={17}
        fill={materials.black.dark}
        stroke={materials.gold.base}
        strokeWidth={2}
      />
      <Path
        d="M52 91 80 66"
        stroke={materials.ivory.base}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeDasharray="0.1 6.5"
      />
      <BallShape x={94} y={54} radius={12} material="ivory" />
    </G>
  );
}
