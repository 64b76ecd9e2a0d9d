import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import EmptyState from '../common/EmptyState'
import QueryFallback, { type QueryProgress } from '../common/QueryFallback'
import ScrollScreen from './ScrollScreen'

interface FallbackScreenProps {
  query: QueryProgress & { isSuccess: boolean }
}

/** The screen shown in place of an item that is loading, failed to load, or no longer exists. */
const FallbackScreen = ({ query }: FallbackScreenProps): ReactElement => {
  const navigation = useNavigation()
  return (
    <ScrollScreen>
      {query.isSuccess && !query.isFetching ? (
        <EmptyState
          icon="eye-off-outline"
          title={translateText('errors.missingTitle')}
          message={translateText('errors.missingMessage')}
          action={{ label: translateText('common.goBack'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScrollScreen>
  )
}

export default FallbackScreen
