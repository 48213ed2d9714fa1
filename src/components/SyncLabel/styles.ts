import {createStyles} from '@/theme';

export const useStyles = createStyles(() => ({text: {flexShrink: 1}}));
