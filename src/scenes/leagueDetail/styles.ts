import {createStyles} from '@/theme';

export const useStyles = createStyles(() => ({
  // Keeps the points column aligned in rows that cannot be challenged.
  invisible: {opacity: 0},
  rule: {flex: 1},
}));
