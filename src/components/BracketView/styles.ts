import {
  createStyles,
  getCardSurface,
  getGlowSurface,
  radii,
  sizes,
  spacing,
} from '@/theme';

import {CARD_HEIGHT, COLUMN_GAP} from './geometry';

export const LINE_WIDTH = 1.5;

export const useStyles = createStyles(({colors}) => ({
  sectionChips: {maxWidth: '100%'},
  // Cancels the padding of `Screen`, so that connectors reach its edges.
  container: {flex: 1, marginHorizontal: -spacing.lg, marginTop: -spacing.sm},
  content: {flexGrow: 1},
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  controls: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
  headings: {flexDirection: 'row', gap: COLUMN_GAP},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  previousButton: {marginLeft: -spacing.lg, marginRight: -spacing.sm},
  nextButton: {marginLeft: -spacing.sm, marginRight: -spacing.lg},
  swipeArea: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
    overflow: 'hidden',
  },
  card: {
    ...getCardSurface(colors),
    position: 'absolute',
    height: CARD_HEIGHT,
    borderRadius: radii.button,
    padding: spacing.xs,
  },
  ownCard: getGlowSurface(colors),
  status: {height: 22, justifyContent: 'center', paddingHorizontal: 6},
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 2,
    paddingRight: 6,
    borderRadius: spacing.sm,
  },
  ownSide: {backgroundColor: colors.selectedRow},
  seed: {minWidth: 16},
  name: {flex: 1},
  line: {position: 'absolute', borderColor: colors.strongBorder},
  highlightedLine: {borderColor: colors.link, zIndex: 1},
  straightLine: {borderTopWidth: LINE_WIDTH},
  downwardBend: {
    borderTopWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderTopRightRadius: spacing.sm,
  },
  upwardBend: {
    borderBottomWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderBottomRightRadius: spacing.sm,
  },
  sourceLine: {
    left: -spacing.lg,
    width: spacing.lg,
    marginTop: (CARD_HEIGHT - LINE_WIDTH) / 2,
  },
}));
