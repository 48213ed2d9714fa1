import {createStyles, radii, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => {
  const circle = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  } as const;
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    newRow: {backgroundColor: colors.selectedRow},
    texts: {gap: 2},
    categoryCircle: {...circle, width: 42, height: 42},
    categoryMarker: {
      ...circle,
      position: 'absolute',
      right: -spacing.xs,
      bottom: -spacing.xs,
      width: 20,
      height: 20,
    },
  };
});
