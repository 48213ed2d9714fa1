import {createStyles, sizes, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  position: {minWidth: 22, marginHorizontal: -spacing.xs},
  ownRow: {paddingVertical: spacing.md},
  step: {justifyContent: 'space-between', paddingTop: spacing.md},
  ownStep: {backgroundColor: colors.selectedRow},
  stepAction: {justifyContent: 'center', minHeight: sizes.touchTarget},
}));
