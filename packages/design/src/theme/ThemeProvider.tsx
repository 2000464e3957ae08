import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { themes, type Theme, type ThemeName } from './themes';

export type PreferredTheme = ThemeName | 'system';

interface ThemeProviderProps {
  preference: PreferredTheme;
  children: ReactNode;
}

const ThemeContext = createContext(themes.dark);

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? systemThemeName : preference];

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.name === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
