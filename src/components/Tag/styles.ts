import {createStyles, radii, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  container: {alignItems: 'flex-start', flexShrink: 1},
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: 3,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.strongBorder,
  },
  label: {flexShrink: 1},
}));
