import { createContext, use } from 'react';
import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';
import { PALETTES, type ColorName, type Palette } from '@/theme/palette';

type Scheme = keyof typeof PALETTES;

/** The root listens to the system once and hands the scheme down, so that no text or icon has to listen. */
export const SchemeContext = createContext<Scheme>('light');

export function useSystemScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** `StyleSheet.create` for styles with colours: builds both themes once and returns the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** A style for each colour of text. */
export const useInks = themedStyles(
  (palette) =>
    Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])) as Record<
      ColorName,
      TextStyle
    >,
);
