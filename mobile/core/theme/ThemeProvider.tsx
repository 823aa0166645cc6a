import { DarkTheme, DefaultTheme, ThemeProvider as RouterThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, PaperProvider, configureFonts } from 'react-native-paper';
import { type Palette, typeface } from '@/tokens';
import { PALETTES, type Scheme, SchemeContext } from './theme';

const fonts = configureFonts({ config: { fontFamily: typeface.regular.fontFamily, letterSpacing: 0 } });

function paperTheme(base: MD3Theme, palette: Palette, opposite: Palette): MD3Theme {
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      primary: palette.accent,
      error: palette.danger,
      background: palette.page,
      surface: palette.raised,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      outlineVariant: palette.hairline,
      backdrop: palette.scrim,
      inverseSurface: opposite.fill,
      inverseOnSurface: opposite.text,
      inversePrimary: opposite.accent,
    },
  };
}

const PAPER_THEMES: Record<Scheme, MD3Theme> = {
  light: paperTheme(MD3LightTheme, PALETTES.light, PALETTES.dark),
  dark: paperTheme(MD3DarkTheme, PALETTES.dark, PALETTES.light),
};

// The router's ground shows between two pages as one slides over the other.
const ROUTER_THEMES: Record<Scheme, Theme> = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.page } },
};

/** Follows the system's light or dark setting. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      <PaperProvider theme={PAPER_THEMES[scheme]}>
        <RouterThemeProvider value={ROUTER_THEMES[scheme]}>{children}</RouterThemeProvider>
      </PaperProvider>
      <StatusBar />
    </SchemeContext>
  );
}
