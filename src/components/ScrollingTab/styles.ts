import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(() => ({
  // Cancels the padding of `Screen`, so that glows and the scroll bar reach its edges.
  frame: {flex: 1, marginHorizontal: -spacing.lg, marginTop: -spacing.sm},
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
}));
