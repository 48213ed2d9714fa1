import {createStyles, radii, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  panel: {
    flex: 1,
    gap: 0,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.md + 2,
  },
  identity: {flexGrow: 1, alignItems: 'center'},
  name: {marginTop: spacing.xs},
  scoreButtons: {flexDirection: 'row', gap: spacing.sm},
  scoreButton: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
