import {createStyles, getCardSurface, radii, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  tile: {
    ...getCardSurface(colors),
    flexGrow: 1,
    flexBasis: '40%',
    maxWidth: '49%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
  wideTile: {flexBasis: '100%', maxWidth: '100%'},
  description: {flexGrow: 1, alignSelf: 'stretch'},
  progress: {alignSelf: 'stretch', gap: spacing.xs},
  halo: {
    marginVertical: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.highlightBorder,
    backgroundColor: colors.selectedRow,
    boxShadow: `0 0 48px ${colors.glow}`,
  },
}));
