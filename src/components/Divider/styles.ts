import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  line: {height: 1, backgroundColor: colors.border},
  inset: {marginHorizontal: spacing.lg},
}));
