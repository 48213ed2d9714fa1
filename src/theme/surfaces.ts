import type {ViewStyle} from 'react-native';

import type {Colors} from './colors';
import {radii} from './metrics';

export function getCardSurface(colors: Colors): ViewStyle {
  return {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  };
}

export function getGlowSurface(colors: Colors): ViewStyle {
  return {
    borderColor: colors.highlightBorder,
    boxShadow: `0 4px 14px ${colors.glow}`,
  };
}
