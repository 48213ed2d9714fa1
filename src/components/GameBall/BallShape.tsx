import {useId} from 'react';
import {Circle, Defs, G, RadialGradient, Stop} from 'react-native-svg';

import {materials, type Material} from '@/theme';

interface BallShapeProps {
  x: number;
  y: number;
  radius: number;
  material: Material;
}

/** A shaded ball for use inside an `Svg`. The black ball carries the 8. */
export function BallShape({x, y, radius, material}: BallShapeProps) {
  const gradientId = useId();
  const {light, base, dark} = materials[material];
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 10})`}>
      <Defs>
        <RadialGradient id={gradientId} cx="35%" cy="28%" r="80%">
          <Stop offset="0" stopColor={light} />
          <Stop offset="0.45" stopColor={base} />
          <Stop offset="1" stopColor={dark} />
        </RadialGradient>
      </Defs>
      <Circle r={10} fill={`url(#${gradientId})`} />
      {material === 'black' && (
        <G fill="none" stroke={dark} strokeWidth={0.95}>
          <Circle r={9.8} stroke={light} strokeWidth={0.4} opacity={0.6} />
          <Circle r={4.7} fill={materials.ivory.light} stroke="none" />
          <Circle cy={-1.35} r={1.15} />
          <Circle cy={1.2} r={1.4} />
        </G>
      )}
    </G>
  );
}
