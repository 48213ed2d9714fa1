import {G, Path, Rect} from 'react-native-svg';

import {materials} from '@/theme';

interface CueShapeProps {
  /** Position of the tip. */
  x: number;
  y: number;
  /** Direction from the tip to the butt, in degrees clockwise from the x axis. */
  angle: number;
  length: number;
}

export function CueShape({x, y, angle, length}: CueShapeProps) {
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${angle}) scale(${length / 100})`}>
      <Path d="M6 -1.6 62 -2.6V2.6L6 1.6Z" fill={materials.wood.light} />
      <Path
        d="M62 -2.6 97 -3.3a3.3 3.3 0 0 1 0 6.6L62 2.6Z"
        fill={materials.wood.base}
      />
      <Rect x={61} y={-2.7} width={3} height={5.4} fill={materials.red.base} />
      <Rect x={2} y={-1.6} width={5} height={3.2} fill={materials.ivory.base} />
      <Rect
        y={-1.6}
        width={2.4}
        height={3.2}
        rx={1}
        fill={materials.blue.base}
      />
    </G>
  );
}
