import { useScrollToTop } from '@react-navigation/native'
import { type ReactElement, useRef } from 'react'
import { FlatList, type FlatListProps } from 'react-native'
import { useGateways } from '../../context/GatewayContext'
import { useContentStyle } from '../../hooks/useContentStyle'
import { useRefreshControl } from '../../hooks/useRefreshControl'
import QueryFallback, { type QueryProgress } from '../common/QueryFallback'
import OfflineBar from './OfflineBar'

interface ListScreenProps<Item> extends FlatListProps<Item> {
  query: QueryProgress
  /** Undefined until the query has data. */
  data: Item[] | undefined
  emptyState: ReactElement
  hasAdvert?: boolean
}

const getItemId = ({ id }: { id: string }): string => id

/** The layout of a virtualized list with pull to refresh, its loading, error and empty states, and the advert. */
const ListScreen = <Item extends { id: string }>({
  query,
  emptyState,
  hasAdvert = true,
  ...listProps
}: ListScreenProps<Item>): ReactElement => {
  const { AdBanner } = useGateways()
  const listRef = useRef<FlatList<Item>>(null)
  useScrollToTop(listRef)

  return (
    <>
      <OfflineBar />
      <FlatList
        ref={listRef}
        keyExtractor={getItemId}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useContentStyle()}
        refreshControl={useRefreshControl(query.refetch)}
        ListEmptyComponent={listProps.data ? emptyState : <QueryFallback query={query} />}
        {...listProps}
      />
      {hasAdvert && <AdBanner />}
    </>
  )
}

export default ListScreen
