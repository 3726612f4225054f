import {DarkTheme} from '@react-navigation/native';
import {MD3DarkTheme} from 'react-native-paper';

import {colors, typography} from './theme';

/** Paper's weights are unset, because a weight makes the platform look for another font file. */
const paperFonts = Object.fromEntries(
  Object.keys(MD3DarkTheme.fonts).map((variant) => [
    variant,
    {...typography.body, fontWeight: undefined, letterSpacing: 0},
  ]),
);

/** The tokens, in the form that react-native-paper takes. */
export const paperTheme = {
  dark: true,
  version: 3,
  fonts: paperFonts,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.background,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.selected,
    onSurfaceVariant: colors.secondary,
    surfaceDisabled: colors.raised,
    onSurfaceDisabled: colors.disabled,
    inverseSurface: colors.selected,
    inverseOnSurface: colors.text,
    error: colors.destructive,
    backdrop: colors.scrim,
    elevation: {...MD3DarkTheme.colors.elevation, level3: colors.surface},
  },
};

/** The tokens, in the form that React Navigation takes. */
export const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.background,
  },
};
