import {createStyles, radii} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  track: {
    width: 50,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radii.pill,
    backgroundColor: colors.strongBorder,
  },
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
}));
