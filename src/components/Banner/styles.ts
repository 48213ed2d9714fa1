import {StyleSheet} from 'react-native';

import {createStyles, getCardSurface, radii, spacing} from '@/theme';

export const useStyles = createStyles(({colors}) => ({
  banner: {
    ...getCardSurface(colors),
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button + 2,
    overflow: 'hidden',
  },
  tint: {...StyleSheet.absoluteFill, opacity: 0.08},
  texts: {flex: 1, paddingTop: 1},
  action: {
    alignItems: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
}));
