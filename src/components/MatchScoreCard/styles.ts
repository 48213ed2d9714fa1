import {createStyles, radii, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  player: {flex: 1, alignItems: 'center', gap: spacing.xs},
  winnerMark: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.control,
  },
}));
