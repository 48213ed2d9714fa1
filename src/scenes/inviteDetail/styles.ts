import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(() => ({
  game: {paddingTop: spacing.md},
  playerName: {alignSelf: 'stretch'},
  opponent: {flex: 1},
}));
