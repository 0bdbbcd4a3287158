import { StyleSheet, useColorScheme } from 'react-native';

import { themes, type Theme } from './tokens';

export function useActiveTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

/** Builds the styles once for each theme and returns a hook that selects the current set. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
) {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };

  return function useStyles(): Styles {
    return stylesByScheme[useActiveTheme().scheme];
  };
}
