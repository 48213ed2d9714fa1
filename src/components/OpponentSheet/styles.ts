import {createStyles, spacing} from '@/theme';

export const useStyles = createStyles(() => ({
  // The minimum height keeps the search field from moving while the results change.
  results: {gap: spacing.md, minHeight: 360},
}));
