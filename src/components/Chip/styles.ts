import {createStyles, radii, sizes, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm - 2,
    minHeight: 36,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.button + 2,
    backgroundColor: colors.control,
  },
  selected: {backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
