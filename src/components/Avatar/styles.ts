import {createStyles, radii} from '@/theme';

export const useStyles = createStyles(() => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
}));
