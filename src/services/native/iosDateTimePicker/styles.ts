import {createStyles, radii, sizes, spacing, typography} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  sheet: {
    position: 'absolute',
    insetInline: 0,
    bottom: 0,
    paddingBottom: spacing.xxl,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.card,
  },
  toolbar: {flexDirection: 'row', alignItems: 'center', padding: spacing.sm},
  title: {
    ...typography.bodyStrong,
    flex: 1,
    color: colors.text,
    textAlign: 'center',
  },
  button: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  pressedButton: {opacity: 0.6},
  buttonLabel: {...typography.bodyStrong, color: colors.link},
  picker: {alignSelf: 'center'},
}));
