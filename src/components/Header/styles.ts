import {
  createStyles,
  getCardSurface,
  getGlowSurface,
  radii,
  sizes,
  spacing,
} from '@/theme';

const SIDE_WIDTH = 54;

export const useStyles = createStyles(({colors}) => ({
  bar: {
    ...getCardSurface(colors),
    ...getGlowSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.header,
  },
  backButton: {
    width: SIDE_WIDTH,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  backFrame: {
    position: 'absolute',
    width: 45,
    height: 35,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.highlightBorder,
    transform: [{skewX: '-16deg'}],
  },
  title: {flex: 1, paddingVertical: spacing.xs},
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    minWidth: SIDE_WIDTH,
  },
  tabBar: {flexDirection: 'row', alignItems: 'center', minHeight: sizes.header},
  tabActions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
}));
