import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(() => ({
  action: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
}));
