import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { darkColors, lightColors } from './tokens';

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createStyleHook(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
