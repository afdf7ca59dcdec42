import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { palettes, type Palette } from './palettes';

interface Theme {
  colors: Palette;
  dark: boolean;
  rtl: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: palettes.light,
  dark: false,
  rtl: false,
});

export const useTheme = () => use(ThemeContext);

/** Makes a hook for styles that need colours. They are built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const light = StyleSheet.create(build(palettes.light));
  const dark = StyleSheet.create(build(palettes.dark));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}

/** Creates one style for each entry of `values`, so that a prop selects a style and builds none. */
export function createStyleVariants<Name extends string, Value, Style extends TextStyle>(
  values: Record<Name, Value>,
  createStyle: (value: Value) => Style,
) {
  const entries = Object.entries<Value>(values).map(
    ([name, value]) => [name, createStyle(value)] as const,
  );
  return StyleSheet.create(Object.fromEntries(entries)) as Record<Name, Style>;
}
