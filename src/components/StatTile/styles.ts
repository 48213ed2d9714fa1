import {createStyles, getCardSurface, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  tile: {
    ...getCardSurface(colors),
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    padding: spacing.md + 2,
  },
}));
