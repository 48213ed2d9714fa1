import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(() => ({
  identity: {paddingVertical: spacing.xs},
  fullWidth: {minWidth: '100%'},
  ratingSummary: {maxWidth: '100%'},
  trend: {flexGrow: 1, flexBasis: 96},
  carousel: {flexGrow: 0, marginHorizontal: -spacing.lg},
  carouselContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  achievement: {
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
