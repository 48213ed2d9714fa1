import {createStyles, getCardSurface, sizes, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.header,
    marginRight: -spacing.sm,
  },
  mainRating: {gap: 0, paddingVertical: spacing.md + 2},
  ratingTile: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    minWidth: '47%',
    gap: spacing.sm + 2,
    padding: spacing.md,
  },
  recordAction: {flexGrow: 6, maxWidth: '100%'},
  liveAction: {flexGrow: 1, maxWidth: '100%'},
  request: {...getCardSurface(colors), paddingTop: spacing.xs},
  requestActions: {
    paddingHorizontal: spacing.lg,
    paddingTop: 2,
    paddingBottom: spacing.lg,
  },
}));
