import {createStyles, radii, sizes, spacing, typography} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  welcome: {flexGrow: 1, justifyContent: 'flex-end'},
  artwork: {flexGrow: 1, minHeight: 140, marginHorizontal: -spacing.lg},
  pitch: {marginTop: spacing.sm},
  introduction: {gap: spacing.xs, marginVertical: spacing.md},
  code: {gap: spacing.sm},
  digit: {
    flex: 1,
    width: 'auto',
    height: 60,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  digitText: {...typography.number, color: colors.text},
  resendTimer: {minHeight: sizes.touchTarget, paddingVertical: spacing.sm + 3},
  legalLinks: {marginLeft: spacing.xxl},
}));
