import {createStyles, radii} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.control,
  },
  value: {minWidth: 34},
}));
