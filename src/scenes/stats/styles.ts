import {createStyles, radii, sizes, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  ranges: {flexDirection: 'row', marginRight: -spacing.xs},
  rangeTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rangeLabel: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
  selectedRangeLabel: {backgroundColor: colors.selectedRow},
  emptyChart: {paddingVertical: spacing.xxl},
  winFill: {backgroundColor: colors.positive},
  lossFill: {backgroundColor: colors.negative},
  share: {height: 8, minWidth: 8, borderRadius: radii.pill},
  form: {flexDirection: 'row', gap: spacing.xs},
  formCell: {
    flex: 1,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
  },
  unplayedCell: {backgroundColor: colors.control},
  lossCell: {borderWidth: 1, borderColor: colors.negative},
  winLetter: {color: colors.card},
  month: {flex: 1, alignItems: 'center'},
  bars: {marginBottom: spacing.sm},
  bar: {width: 11, borderRadius: 3, backgroundColor: colors.strongBorder},
  legendDot: {
    width: 8,
    height: 8,
    marginLeft: spacing.sm,
    borderRadius: radii.pill,
  },
}));
