import {createContext, useContext, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';

import {darkColors, lightColors, type Colors} from './colors';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const darkTheme: Theme = {colors: darkColors, isDark: true};
export const lightTheme: Theme = {colors: lightColors, isDark: false};

const ThemeContext = createContext(darkTheme);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({preference, children}: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'light' ? lightTheme : darkTheme}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
