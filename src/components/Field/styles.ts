import {createStyles, radii, sizes, spacing, typography} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  field: {gap: spacing.sm - 2},
  flexible: {flex: 1},
  selectedValue: {flex: 1, paddingVertical: spacing.sm},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  focusedBox: {borderColor: colors.mutedText},
  invalidBox: {borderColor: colors.negative},
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm + 2,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {textAlignVertical: 'top'},
  clearButton: {marginRight: -spacing.md},
}));
