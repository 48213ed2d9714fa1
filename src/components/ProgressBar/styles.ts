import {createStyles, radii} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  fill: {height: 6, borderRadius: radii.pill},
}));
