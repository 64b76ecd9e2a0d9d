import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext, useMemo } from 'react'
import type { ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACING } from '../config/theme.config'

/** Returns the content container style of a scrolling screen, clear of the home indicator. */
export const useContentStyle = (): ViewStyle => {
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined
  const insets = useSafeAreaInsets()
  const paddingBottom = SPACING.lg + (isAboveTabBar ? 0 : insets.bottom)
  return useMemo(() => ({ flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingBottom }), [paddingBottom])
}
