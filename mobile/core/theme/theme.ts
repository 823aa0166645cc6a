import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Palette, darkPalette, lightPalette } from '@/tokens';

export type Scheme = 'light' | 'dark';

export const SchemeContext = createContext<Scheme>('light');
export const PALETTES: Record<Scheme, Palette> = { light: lightPalette, dark: darkPalette };

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** Builds a style sheet once for each scheme, and gives the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(build(lightPalette)), dark: StyleSheet.create(build(darkPalette)) };
  return () => sheets[useScheme()];
}
