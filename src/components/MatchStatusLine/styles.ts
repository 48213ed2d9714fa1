import {createStyles, radii, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  line: {flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs},
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.link,
  },
  status: {flex: 1},
  detail: {maxWidth: '55%'},
  wrappingLine: {flexWrap: 'wrap'},
  wrappingStatus: {flexGrow: 1, paddingRight: spacing.sm},
}));
