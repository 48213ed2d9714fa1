import {createStyles, sizes, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.xs,
  },
  title: {flex: 1, gap: 2},
  // With large text, an action wider than one word moves under the title.
  wideTitle: {minWidth: '65%'},
  underline: {
    width: 28,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.primary,
  },
}));
