import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  option: {flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg},
  selected: {backgroundColor: colors.selectedRow},
}));
