import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native'
import { StyleSheet, useColorScheme } from 'react-native'
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'
import { type Colors, DARK_COLORS, LIGHT_COLORS } from '../config/theme.config'

interface Theme {
  colors: Colors
  paperTheme: MD3Theme
  navigationTheme: NavigationTheme
}

const buildTheme = (colors: Colors, paperBase: MD3Theme, navigationBase: NavigationTheme): Theme => {
  const { primary, onPrimary, background, surface, text, border, error } = colors
  const paperColors = {
    primary,
    onPrimary,
    surface,
    error,
    outline: colors.outline,
    onSurface: text,
    onSurfaceVariant: text,
    secondaryContainer: primary,
    onSecondaryContainer: onPrimary,
    backdrop: 'rgba(0, 0, 0, 0.55)',
    elevation: { ...paperBase.colors.elevation, level3: surface },
  }
  return {
    colors,
    paperTheme: { ...paperBase, roundness: 2, colors: { ...paperBase.colors, ...paperColors } },
    navigationTheme: {
      ...navigationBase,
      colors: { primary, background, card: surface, text, border, notification: error },
    },
  }
}

const LIGHT_THEME = buildTheme(LIGHT_COLORS, MD3LightTheme, DefaultTheme)
const DARK_THEME = buildTheme(DARK_COLORS, MD3DarkTheme, DarkTheme)

/** Returns the theme for the device's light or dark appearance. */
export const useTheme = (): Theme => (useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME)

/** Builds a style sheet once per appearance, and returns a hook that selects the current one. */
export const createStylesHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): (() => Styles) => {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS))
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS))
  const useStyles = (): Styles => (useTheme() === DARK_THEME ? darkStyles : lightStyles)
  return useStyles
}
