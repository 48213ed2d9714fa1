import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    // A wide action, as with large text, moves under the name.
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  ownRow: {backgroundColor: colors.selectedRow},
  zoneMarker: {position: 'absolute', top: 0, bottom: 0, left: 0, width: 4},
  content: {
    flexGrow: 1,
    flexBasis: '62%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  position: {minWidth: 22, alignItems: 'center'},
  points: {minWidth: 28, alignItems: 'center'},
}));
