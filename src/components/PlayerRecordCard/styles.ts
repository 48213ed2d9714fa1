import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(() => ({
  counts: {rowGap: spacing.xs, columnGap: spacing.xl},
  count: {flexGrow: 1, flexBasis: 140},
  countLabel: {flex: 1},
}));
