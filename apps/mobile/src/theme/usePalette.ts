import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { LIGHT, type Palette } from './palette';

/** The root provides the system's scheme; a hero provides the dark one to what it holds. */
export const PaletteContext = createContext<Palette>(LIGHT);

export const usePalette = (): Palette => use(PaletteContext);

/** Makes a hook for a style sheet that depends on the palette. Each sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  const sheetFor = (palette: Palette): Styles => {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
  return function useThemedSheet() {
    return sheetFor(usePalette());
  };
}

/** A style for each entry of a table. Styles in a sheet cost less to draw than inline ones. */
export const stylesFor = <Name extends string, Value, Style>(
  table: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> =>
  Object.fromEntries(
    Object.entries<Value>(table).map(([name, value]) => [name, styleOf(value)]),
  ) as Record<Name, Style>;
