import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

import {memoize} from '@recado/lib/memoize';
import type {ColorScheme} from '@recado/lib/ports';

import {type Palette, paletteFor} from './palettes';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: paletteFor('light', null),
});

export const useTheme = () => useContext(ThemeContext);

/** Makes a hook for a file's styles, which are built once per palette. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
): () => Styles {
  const stylesFor = memoize((colors: Palette) =>
    StyleSheet.create(describe(colors)),
  );
  return function useStyles() {
    return stylesFor(useTheme().colors);
  };
}
