import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xxl,
  },
  message: {maxWidth: 320},
  action: {minWidth: 180, maxWidth: '100%', marginTop: spacing.md},
}));
