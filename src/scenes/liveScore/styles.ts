import {
  createStyles,
  getCardSurface,
  getGlowSurface,
  radii,
  spacing,
} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  statusTitle: {flexShrink: 1},
  panels: {flexGrow: 1},
  panel: {
    ...getCardSurface(colors),
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.header,
  },
  activePanel: getGlowSurface(colors),
  identity: {alignSelf: 'stretch'},
  name: {maxWidth: '100%'},
  markers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
  marker: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.mutedText,
  },
  wonMarker: {borderColor: colors.link, backgroundColor: colors.link},
  tag: {minHeight: 26},
  clock: {gap: spacing.sm, paddingVertical: spacing.md},
  segments: {flex: 1, flexDirection: 'row', gap: 3},
  segment: {
    flex: 1,
    height: 26,
    borderRadius: 3,
    backgroundColor: colors.control,
  },
  seconds: {minWidth: 48},
  expiry: {flex: 1},
}));
