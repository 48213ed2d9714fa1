import {createStyles, sizes, spacing} from '@/theme';

export const useStyles = createStyles(() => ({
  action: {
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    marginLeft: -spacing.xs,
    marginRight: -spacing.sm,
  },
}));
