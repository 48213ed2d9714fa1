import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  highlighted: {backgroundColor: colors.selectedRow},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm + 2,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: {flex: 1},
  value: {maxWidth: '45%'},
  // With large text, whatever is wider than a switch moves under the texts.
  wrapping: {flexWrap: 'wrap'},
  wideContent: {minWidth: '80%'},
  wideTexts: {minWidth: '77%'},
  wideAction: {marginLeft: 'auto', marginBottom: spacing.xs},
}));
