import {createStyles} from '@/theme';

export const useStyles = createStyles(() => ({
  count: {flexGrow: 1, flexBasis: '40%'},
  countLabel: {flexShrink: 1},
}));
