import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(() => ({
  game: {paddingTop: spacing.md},
  opponent: {flex: 1},
}));
