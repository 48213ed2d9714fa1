import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, G, LinearGradient, Path, Stop} from 'react-native-svg';

import type {AchievementCode} from '@/data/api';
import {materials, type Material} from '@/theme';

import {BADGE_DESIGNS, FALLBACK_DESIGN} from './badgeDesigns';
import {EmblemShape} from './EmblemShape';

interface AchievementBadgeProps {
  code: AchievementCode;
  isEarned?: boolean;
  size?: number;
}

const LOCKED_OPACITY = 0.4;

/** A locked badge is grey. A code from a newer server gets a generic design. */
export function AchievementBadge({
  code,
  isEarned = true,
  size = 72,
}: AchievementBadgeProps) {
  const rimId = useId();
  const {outline, rim, emblem} = BADGE_DESIGNS[code] ?? FALLBACK_DESIGN;
  const selectMaterial = (material: Material) =>
    isEarned || material === 'black' ? material : 'steel';
  const {light, base, dark} = materials[selectMaterial(rim)];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Defs>
          <LinearGradient id={rimId} x1="0.2" y1="0" x2="0.8" y2="1">
            <Stop offset="0" stopColor={light} />
            <Stop offset="0.5" stopColor={base} />
            <Stop offset="1" stopColor={dark} />
          </LinearGradient>
        </Defs>
        <G opacity={isEarned ? 1 : LOCKED_OPACITY}>
          <Path
            d={outline}
            fill={materials.black.base}
            stroke={`url(#${rimId})`}
            strokeWidth={5}
            strokeLinejoin="round"
          />
          <Path d={outline} fill={dark} opacity={0.22} />
          {emblem.map((part, index) => (
            <EmblemShape
              key={index}
              part={{...part, material: selectMaterial(part.material)}}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
