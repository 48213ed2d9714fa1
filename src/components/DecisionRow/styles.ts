import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(() => ({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
