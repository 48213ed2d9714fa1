import {createStyles, radii, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  quote: {
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.control,
  },
}));
