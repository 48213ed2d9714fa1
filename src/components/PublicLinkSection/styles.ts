import {createStyles, radii, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  // Scanners need a white margin in both themes.
  qrCode: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.onPrimary,
  },
}));
