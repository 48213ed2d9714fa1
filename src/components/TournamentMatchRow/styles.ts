import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  column: {paddingHorizontal: spacing.lg},
  stackedAction: {paddingBottom: spacing.md},
  ownRow: {backgroundColor: colors.selectedRow},
  content: {gap: spacing.sm - 2, paddingVertical: spacing.md},
  flexible: {flex: 1},
}));
