import {createStyles, radii, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  timeline: {gap: 0},
  marker: {width: 10, height: 10, marginVertical: 6, borderRadius: radii.pill},
  connector: {flex: 1, width: 2, backgroundColor: colors.strongBorder},
  event: {paddingBottom: spacing.lg},
  reason: {
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.control,
  },
}));
