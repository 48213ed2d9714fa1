import {createStyles, getCardSurface, radii, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  block: {borderRadius: radii.button, backgroundColor: colors.control},
  card: {
    ...getCardSurface(colors),
    gap: spacing.sm,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  flexible: {flex: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  avatar: {width: 38, height: 38, borderRadius: radii.pill},
  shortLine: {width: '35%', height: 10},
  longLine: {width: '62%', height: 14},
}));
