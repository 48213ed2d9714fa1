import {useId} from 'react';
import {Circle, Defs, G, LinearGradient, Path, Stop} from 'react-native-svg';

import {useTheme} from '@/theme';
import {buildLinePath, type Point} from '@/utils/chartGeometry';

interface TrendShapeProps {
  points: readonly Point[];
  /** The y coordinate at which the fill ends. */
  baseline: number;
}

/** A line with a fading fill and a dot on its last point, for use inside an `Svg`. */
export function TrendShape({points, baseline}: TrendShapeProps) {
  const {colors} = useTheme();
  const gradientId = useId();
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) {
    return null;
  }
  const linePath = buildLinePath(points);
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.4} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={`${linePath}V${baseline}H${firstPoint.x}Z`}
        fill={`url(#${gradientId})`}
      />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.link}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={4} fill={colors.link} />
    </G>
  );
}
