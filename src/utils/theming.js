import { createContext, useContext, useId } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES } from '../constants/theme';

export const ThemeContext = createContext(THEMES.light);

export const useTheme = () => useContext(ThemeContext);

/** A hook for styles that are a function of the theme, built once for each. */
export const makeStyles = describe => {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme))
      sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
};

/** A gradient id that no other drawing shares. */
export const useSvgId = () => useId().replace(/\W/g, '');

export const toneOfSign = value => {
  if (value === 0) return 'neutral';
  return value < 0 ? 'danger' : 'good';
};
