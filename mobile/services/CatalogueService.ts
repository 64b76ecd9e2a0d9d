import { queryOptions } from '@tanstack/react-query'
import type { Model } from '@teledial/domain'
import { fetchItems } from './apiClient'
import { QUERY_KEYS } from './queryClient'

export const modelsQuery = queryOptions({
  queryKey: QUERY_KEYS.models,
  queryFn: () => fetchItems<Model>('/models'),
  staleTime: 5 * 60_000,
})
