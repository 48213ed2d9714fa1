import {Path, Text} from 'react-native-svg';

import {fonts, materials} from '@/theme';

import {BallShape} from '../GameBall/BallShape';
import type {EmblemPart} from './emblemParts';

export function EmblemShape({part}: {part: EmblemPart}) {
  const color = materials[part.material].base;
  switch (part.kind) {
    case 'ball':
      return <BallShape {...part} />;
    case 'shape':
      return <Path d={part.path} fill={color} />;
    case 'line':
      return (
        <Path
          d={part.path}
          fill="none"
          stroke={color}
          strokeWidth={part.width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
    case 'text':
      return (
        <Text
          x={48}
          y={part.y}
          fill={color}
          fontFamily={fonts.black}
          fontSize={part.size}
          textAnchor="middle">
          {part.text}
        </Text>
      );
  }
}
