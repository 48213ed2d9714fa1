import {createStyles, sizes, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.xs,
  },
  title: {flex: 1, gap: 2},
  underline: {
    width: 28,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.primary,
  },
}));
