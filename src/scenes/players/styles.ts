import {createStyles, radii, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  filters: {marginVertical: -spacing.xs},
  rankingsIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 46,
    height: 46,
    borderRadius: radii.button,
    backgroundColor: colors.control,
  },
  carousel: {marginHorizontal: -spacing.lg},
  carouselContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  suggestion: {gap: spacing.xs, padding: spacing.md, paddingBottom: spacing.sm},
  suggestedPlayer: {alignItems: 'center', gap: spacing.xs},
}));
