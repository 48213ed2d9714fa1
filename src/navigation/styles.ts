import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  tabBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '18%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  activeMarker: {
    position: 'absolute',
    top: -1,
    width: 28,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.link,
  },
}));
