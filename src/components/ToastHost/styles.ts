import {createStyles, getCardSurface, sizes, spacing} from '@/theme';

export const useStyles = createStyles(({colors, isDark}) => ({
  toast: {
    ...getCardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '92%',
    maxWidth: sizes.maximumContentWidth,
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: isDark ? colors.control : colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: {flex: 1},
}));
