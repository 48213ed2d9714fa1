import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(() => ({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  chips: {flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg},
}));
