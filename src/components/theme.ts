import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../constants/palette';

export const PaletteContext = createContext(LIGHT_PALETTE);

/** The system's font scale, for parts that are too numerous to each subscribe to the window's dimensions. */
export const FontScaleContext = createContext(1);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns a hook for a style sheet that is created once for each palette. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  // Created at once, because a browser restyles the whole page for each sheet that is added later.
  const styleSheets = {
    light: StyleSheet.create(buildStyles(LIGHT_PALETTE)),
    dark: StyleSheet.create(buildStyles(DARK_PALETTE)),
  };
  return function useStyles() {
    return styleSheets[usePalette().scheme];
  };
}

/** The background of each tone. */
export const useToneFills = defineStyles(({ tones }) =>
  Object.fromEntries(Object.entries(tones).map(([tone, { fill }]) => [tone, { backgroundColor: fill }])),
);
