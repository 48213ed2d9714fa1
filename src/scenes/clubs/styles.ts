import {createStyles, radii, sizes} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.button,
    backgroundColor: colors.control,
  },
}));
