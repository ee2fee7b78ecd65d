import {DarkTheme, DefaultTheme, type Theme} from '@react-navigation/native';
import {fontFamily, type Palette} from '../theme';

export const navigationTheme = (palette: Palette): Theme => ({
  dark: palette.dark,
  colors: {
    ...(palette.dark ? DarkTheme : DefaultTheme).colors,
    primary: palette.primaryText,
    background: palette.background,
    card: palette.card,
    text: palette.text,
    border: palette.border,
  },
  fonts: {
    regular: {fontFamily, fontWeight: '400'},
    medium: {fontFamily, fontWeight: '500'},
    bold: {fontFamily, fontWeight: '700'},
    heavy: {fontFamily, fontWeight: '700'},
  },
});

export const headerLook = (palette: Palette) =>
  ({
    headerStyle: {backgroundColor: palette.primary},
    headerTintColor: palette.onPrimary,
    headerTitleStyle: {fontFamily, fontWeight: '700'},
    headerShadowVisible: false,
  }) as const;
