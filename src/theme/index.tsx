import {createTheme, ThemeProvider} from '@rneui/themed';
import {createContext, useContext, useMemo, type ReactNode} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {darkPalette, lightPalette, type Palette} from './palette';

export type {Palette};

// Phones fall back to their own fonts for other scripts; browsers need telling.
export const fontFamily = Platform.select({
  web: 'Roboto, system-ui, sans-serif',
  default: 'Roboto',
});

export const sizes = {
  touch: 44,
  cardRadius: 10,
  rowRadius: 8,
  pillRadius: 20,
  margin: 10,
  padding: 15,
  avatar: 60,
  thumbnail: 80,
  /** Forms and lists stop widening here on tablets. */
  column: 720,
};

/** Centres a screen's content on wide screens. */
export const column = {
  width: '100%',
  maxWidth: sizes.column,
  alignSelf: 'center',
} as const;

const PaletteContext = createContext(lightPalette);
export const usePalette = () => useContext(PaletteContext);

/** A hook for styles that are made once per palette. Lists draw these faster than inline colours. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesFor: (palette: Palette) => Styles,
) {
  const light = StyleSheet.create(stylesFor(lightPalette));
  const dark = StyleSheet.create(stylesFor(darkPalette));
  return function useThemed() {
    return usePalette().dark ? dark : light;
  };
}

export function PaletteProvider({
  dark,
  children,
}: {
  dark: boolean;
  children: ReactNode;
}) {
  const palette = dark ? darkPalette : lightPalette;
  const elementsTheme = useMemo(
    () =>
      createTheme({
        mode: dark ? 'dark' : 'light',
        [dark ? 'darkColors' : 'lightColors']: {primary: palette.primary},
      }),
    [dark, palette],
  );
  return (
    <PaletteContext value={palette}>
      <ThemeProvider theme={elementsTheme}>{children}</ThemeProvider>
    </PaletteContext>
  );
}
