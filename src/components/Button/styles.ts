import {StyleSheet} from 'react-native';

import {
  createStyles,
  getGlowSurface,
  mainButtonColors,
  radii,
  sizes,
  spacing,
} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  flexible: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    minWidth: '40%',
    alignSelf: 'stretch',
  },
  surface: {
    justifyContent: 'center',
    borderRadius: radii.button,
    paddingVertical: spacing.xs,
  },
  small: {minHeight: 34, paddingHorizontal: spacing.md},
  // Buttons of one row keep one height when a label wraps.
  filling: {flexGrow: 1},
  regular: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg},
  large: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  gradient: {
    ...getGlowSurface(colors),
    backgroundColor: mainButtonColors.edgeStart,
    borderColor: mainButtonColors.border,
    borderWidth: 1,
  },
  primary: {backgroundColor: colors.primary},
  outline: {borderColor: colors.strongBorder, borderWidth: 1},
  danger: {borderColor: colors.highlightBorder, borderWidth: 1},
  link: {paddingHorizontal: 0},
  gradientFill: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card - 1,
    overflow: 'hidden',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm - 2,
  },
  label: {flexShrink: 1},
  hidden: {opacity: 0},
  spinner: {...StyleSheet.absoluteFill},
}));
