import {createStyles, radii, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  // Cancels the padding of `Screen`, so that glows and the scroll bar reach its edges.
  container: {flex: 1, marginHorizontal: -spacing.lg, marginTop: -spacing.sm},
  content: {flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
  header: {gap: spacing.md, paddingBottom: spacing.md},
  empty: {gap: spacing.md},
  filling: {flexGrow: 1},
  footer: {gap: spacing.md, paddingVertical: spacing.md},
  cardCell: {paddingBottom: spacing.md},
  groupedCell: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
