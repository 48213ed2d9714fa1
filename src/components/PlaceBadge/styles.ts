import {createStyles, radii} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 32,
    height: 32,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.border,
  },
}));
