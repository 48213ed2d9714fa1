import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  ownRow: {backgroundColor: colors.selectedRow},
  position: {minWidth: 22},
  wins: {minWidth: 40, alignItems: 'center'},
}));
