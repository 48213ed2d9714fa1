import {createStyles} from '@/theme';

export const useStyles = createStyles(() => ({
  pressed: {opacity: 0.65},
  unavailable: {opacity: 0.4},
}));
