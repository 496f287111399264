import { StyleSheet } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from './tokens';
import { useTheme } from './useTheme';

/**
 * Builds one style sheet per theme and returns a hook that selects the current one.
 *
 * @example const useStyles = createThemedStyles(({ colors }) => ({ card: { borderColor: colors.border } }));
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByColorScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_THEME)),
    dark: StyleSheet.create(buildStyles(DARK_THEME)),
  };
  return function useStyles() {
    return stylesByColorScheme[useTheme().colorScheme];
  };
}
