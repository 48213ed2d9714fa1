import {createStyles, getCardSurface, radii, sizes, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  position: {minWidth: 22, marginHorizontal: -spacing.xs},
  ownRow: {paddingVertical: spacing.md},
  podium: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  podiumColumn: {flex: 1, gap: spacing.xs},
  podiumPlayer: {alignItems: 'center', gap: 2},
  podiumName: {alignSelf: 'stretch'},
  avatarRing: {padding: 3, borderWidth: 2, borderRadius: radii.pill},
  step: {
    ...getCardSurface(colors),
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  ownStep: {backgroundColor: colors.selectedRow},
  vacantStep: {height: 64},
  stepEdge: {position: 'absolute', top: 0, left: 0, right: 0, height: 4},
  stepAction: {justifyContent: 'center', minHeight: sizes.touchTarget},
}));
