import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  highlighted: {backgroundColor: colors.selectedRow},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm + 2,
  },
  texts: {flex: 1},
  value: {maxWidth: '45%'},
}));
