import type { Colors } from '../config/theme.config'

interface HeaderOptions {
  headerStyle: { backgroundColor: string }
  headerTintColor: string
  headerShadowVisible: boolean
}

/** Builds the header style that the tabs and the stack share. */
export const buildHeaderOptions = (colors: Colors): HeaderOptions => ({
  headerStyle: { backgroundColor: colors.header },
  headerTintColor: colors.onHeader,
  headerShadowVisible: false,
})
