import {createStyles} from '@/theme';

export const useStyles = createStyles(() => ({
  name: {maxWidth: '100%'},
}));
