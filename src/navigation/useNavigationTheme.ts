import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';

import {useTheme} from '@/theme';

export function useNavigationTheme(): Theme {
  const {colors, isDark} = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.link,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [colors, isDark],
  );
}
