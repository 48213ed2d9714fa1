import {createStyles, radii, sizes, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  root: {flex: 1},
  backdrop: {backgroundColor: colors.backdrop},
  background: {
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.strongBorder,
  },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maximumContentWidth,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  title: {flex: 1},
}));
