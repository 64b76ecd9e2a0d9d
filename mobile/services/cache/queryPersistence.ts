import { type InfiniteData, matchQuery, type Query, type QueryKey } from '@tanstack/react-query'
import { QUERY_KEYS, queryClient } from '../queryClient'
import * as cacheStorage from './cacheStorage'

const STORAGE_PREFIX = 'query:v1:'

/** The kinds of query that grow with use, and how many of the most recently fetched are stored. */
const ENTRY_LIMITS = [
  { queryKey: QUERY_KEYS.filteredGallery, maxEntryCount: 5 },
  { queryKey: QUERY_KEYS.carDetail, maxEntryCount: 40 },
  { queryKey: QUERY_KEYS.articleBody, maxEntryCount: 10 },
]

interface StoredQuery {
  queryKey: QueryKey
  data: unknown
  updatedAt: number
}

const getStorageKey = (query: Query): string => STORAGE_PREFIX + query.queryHash

const selectStoredData = (query: Query): unknown => {
  if (!matchQuery({ queryKey: QUERY_KEYS.gallery }, query)) {
    return query.state.data
  }
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
}

const evictOldestEntries = async (query: Query): Promise<void> => {
  const limit = ENTRY_LIMITS.find(({ queryKey }) => matchQuery({ queryKey }, query))
  if (limit) {
    const queries = queryClient.getQueryCache().findAll({ queryKey: limit.queryKey })
    queries.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    await cacheStorage.removeValues(queries.slice(limit.maxEntryCount).map(getStorageKey))
  }
}

const storeQuery = async (query: Query): Promise<void> => {
  const { queryKey, state } = query
  const storedQuery: StoredQuery = { queryKey, data: selectStoredData(query), updatedAt: state.dataUpdatedAt }
  await cacheStorage.writeValue(getStorageKey(query), storedQuery)
  await evictOldestEntries(query)
}

/** Loads every stored query into the query cache, whatever its age. */
export const restoreQueries = async (): Promise<void> => {
  const keys = await cacheStorage.listKeys(STORAGE_PREFIX)
  for (const storedQuery of await Promise.all(keys.map(cacheStorage.readValue<StoredQuery>))) {
    if (storedQuery) {
      queryClient.setQueryData(storedQuery.queryKey, storedQuery.data, { updatedAt: storedQuery.updatedAt })
    }
  }
}

/** Stores each query under its own key whenever it gets data; a failure changes nothing. Returns the unsubscriber. */
export const persistQueries = (): (() => void) =>
  queryClient.getQueryCache().subscribe((event) => {
    const actionType = event.type === 'updated' ? event.action.type : undefined
    const wasReset = actionType === 'setState' && event.query.state.data === undefined
    if (actionType === 'success') {
      void storeQuery(event.query)
    } else if (event.type === 'removed' || wasReset) {
      void cacheStorage.removeValues([getStorageKey(event.query)])
    }
  })
