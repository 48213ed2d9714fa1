import {StyleSheet} from 'react-native';

import {createStyles} from '@/theme';

export const useStyles = createStyles(() => ({
  // Touches go to the parent, so that `locationX` is relative to the chart.
  canvas: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    userSelect: 'none',
  },
}));
