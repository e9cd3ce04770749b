import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';

import { useTheme, type Theme } from './theme';

/** Returns a hook for the styles of the current theme. Each theme's styles are built once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
