import {createStyles, getCardSurface, sizes, spacing} from '@/theme';

const HEADER_BUTTON_CLEARANCE = 82;

export const useStyles = createStyles(({colors, isDark}) => ({
  toast: {
    ...getCardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
    backgroundColor: isDark ? colors.control : colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  overTitle: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: HEADER_BUTTON_CLEARANCE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  belowHeader: {
    width: '92%',
    maxWidth: sizes.maximumContentWidth,
    marginTop: sizes.header + spacing.sm,
    paddingVertical: spacing.md,
  },
  message: {flexShrink: 1},
}));
