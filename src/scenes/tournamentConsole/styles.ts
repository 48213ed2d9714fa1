import {createStyles, radii, sizes, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  // The minimum height fits three lines, so a new step does not shift the rows below.
  stepCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: 84,
    padding: spacing.md,
  },
  stepTexts: {minWidth: 120},
  stepAction: {marginLeft: 'auto', maxWidth: '100%'},
  position: {minWidth: 22},
  checkIn: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  seedButtons: {flexDirection: 'row', marginRight: -spacing.sm},
  table: {flexDirection: 'row'},
  tableNumber: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.control,
  },
  occupiedTableNumber: {backgroundColor: colors.selectedRow},
  scoreOption: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    minHeight: sizes.header,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.control,
  },
  selectedScoreOption: {backgroundColor: colors.primary},
  flexibleText: {flex: 1},
}));
