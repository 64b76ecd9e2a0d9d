import { type DataTag, QueryClient, type QueryKey } from '@tanstack/react-query'
import { getErrorMessage } from '../utils/errors'
import { showErrorToast } from '../utils/toasts'

/** The query key prefixes that more than one module uses. */
export const QUERY_KEYS = {
  models: ['models'],
  gallery: ['gallery'],
  filteredGallery: ['gallery', 'filtered'],
  carDetail: ['carDetail'],
  articleBody: ['articleBody'],
  /** Every query that belongs to the signed-in member. */
  member: ['member'],
} as const

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a request fails at once and the screen offers Retry, instead of waiting behind a spinner.
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      staleTime: 10_000,
      // Removing a query also removes its offline copy, which must never expire by age.
      gcTime: Infinity,
    },
    mutations: {
      networkMode: 'always',
      gcTime: 0,
      onError: (error) => showErrorToast(getErrorMessage(error)),
    },
  },
})

/** Applies a saved change to a query's cached data, if it has any, and cancels a fetch that would overwrite it. */
export const updateCachedData = async <Data>(
  queryKey: DataTag<QueryKey, Data, Error> | QueryKey,
  applyChange: (data: Data) => Data,
): Promise<void> => {
  await queryClient.cancelQueries({ queryKey })
  const data = queryClient.getQueryData<Data>(queryKey)
  if (data === undefined) {
    void queryClient.invalidateQueries({ queryKey })
  } else {
    queryClient.setQueryData<Data>(queryKey, applyChange(data))
  }
}

/** Refetches, in the background, every query that shows public cars or counts them. */
export const invalidatePublicCars = (): void => {
  for (const queryKey of [QUERY_KEYS.gallery, QUERY_KEYS.carDetail, QUERY_KEYS.models]) {
    void queryClient.invalidateQueries({ queryKey })
  }
}
