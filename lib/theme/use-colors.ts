import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { palettes, type ColorName, type Colors } from './colors';

export const ColorsContext = createContext(palettes.light);

export const useColors = (): Colors => useContext(ColorsContext);

type Inks = Record<ColorName, TextStyle>;

const inks = new Map<Colors, Inks>();

/** Each colour as a text style. They are made once, since a screen has hundreds of texts. */
export function inksOf(colors: Colors): Inks {
  const known = inks.get(colors);
  if (known) return known;
  const styles = Object.entries(colors).map(([name, color]) => [name, { color }]);
  const made = StyleSheet.create(Object.fromEntries(styles) as Inks);
  inks.set(colors, made);
  return made;
}
