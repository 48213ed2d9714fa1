import {createStyles, getCardSurface, radii, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  podium: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  column: {flex: 1, gap: spacing.xs},
  player: {alignItems: 'center', gap: 2},
  name: {alignSelf: 'stretch'},
  avatarRing: {padding: 3, borderWidth: 2, borderRadius: radii.pill},
  step: {
    ...getCardSurface(colors),
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  stepEdge: {position: 'absolute', top: 0, left: 0, right: 0, height: 4},
}));
