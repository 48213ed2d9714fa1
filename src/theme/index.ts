export {avatarColors, mainButtonColors, materials} from './colors';
export type {Colors, Material, Tone} from './colors';
export {createStyles} from './createStyles';
export {radii, sizes, spacing, type Spacing} from './metrics';
export {getCardSurface, getGlowSurface} from './surfaces';
export {ThemeProvider, useTheme, type ThemePreference} from './ThemeProvider';
export {
  FIXED_WIDTH_FONT_SCALE,
  MAXIMUM_FONT_SCALES,
  fonts,
  typography,
  type TextVariant,
} from './typography';
