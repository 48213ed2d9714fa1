import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  ownRow: {backgroundColor: colors.selectedRow},
  content: {flex: 1, gap: spacing.sm - 2, paddingVertical: spacing.md},
  name: {flex: 1},
}));
