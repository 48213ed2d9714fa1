import {createStyles, getCardSurface} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  group: {...getCardSurface(colors), overflow: 'hidden'},
}));
