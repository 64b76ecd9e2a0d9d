import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { SPACING } from '../../config/theme.config'
import { useTheme } from '../../hooks/useTheme'
import { translateText } from '../../lang/i18n'
import { getErrorMessage } from '../../utils/errors'
import EmptyState from './EmptyState'

/** The part of a query result that describes its progress. */
export interface QueryProgress {
  error: unknown
  isFetching: boolean
  refetch: () => Promise<{ error: unknown }>
}

interface QueryFallbackProps {
  query: QueryProgress
}

/** What a screen shows while its query has no data: a spinner, or the error with Retry. */
const QueryFallback = ({ query }: QueryFallbackProps): ReactElement => {
  const { colors } = useTheme()
  if (query.isFetching || !query.error) {
    return (
      <ActivityIndicator
        aria-label={translateText('common.loading')}
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    )
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={translateText('errors.loadFailed')}
      message={getErrorMessage(query.error)}
      action={{ label: translateText('common.retry'), onPress: query.refetch }}
    />
  )
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xl },
})

export default QueryFallback
