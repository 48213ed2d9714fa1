import {createStyles, getCardSurface, getGlowSurface, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  card: {...getCardSurface(colors), padding: spacing.lg, gap: spacing.md},
  glow: getGlowSurface(colors),
}));
