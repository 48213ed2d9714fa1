import {createStyles, radii, sizes, spacing} from '@/theme';

const SEGMENT_INSET = 3;

export const useStyles = createStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SEGMENT_INSET,
    borderRadius: radii.button + 2,
    backgroundColor: colors.control,
  },
  target: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: SEGMENT_INSET,
  },
  equalTarget: {flexBasis: 0},
  gridTarget: {minWidth: '45%'},
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.sm - 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.button - 1,
  },
  selected: {backgroundColor: colors.primary},
}));
