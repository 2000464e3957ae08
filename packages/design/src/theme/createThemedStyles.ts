import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import { themes, type Theme } from './themes';

/** Builds one style sheet for each theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByTheme[useTheme().name];
  };
}
