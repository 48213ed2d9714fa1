import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(() => ({
  nextMatch: {gap: spacing.xs, paddingVertical: spacing.md},
}));
