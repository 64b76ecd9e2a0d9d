import { type ReactElement, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { getErrorMessage } from '../utils/errors'
import { showErrorToast } from '../utils/toasts'
import { useTheme } from './useTheme'

/** Returns a pull-to-refresh control that spins only for the user's own pull, and reports a failed one. */
export const useRefreshControl = (refetch: () => Promise<{ error: unknown }>): ReactElement<RefreshControlProps> => {
  const { colors } = useTheme()
  const [isRefreshing, setIsRefreshing] = useState(false)

  const refreshContent = async (): Promise<void> => {
    setIsRefreshing(true)
    const { error } = await refetch()
    setIsRefreshing(false)
    if (error) {
      showErrorToast(getErrorMessage(error))
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  )
}
