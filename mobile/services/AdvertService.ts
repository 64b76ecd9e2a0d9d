import { queryOptions } from '@tanstack/react-query'
import type { Advert } from '@teledial/domain'
import { fetchItems } from './apiClient'

export const advertsQuery = queryOptions({
  queryKey: ['adverts'],
  queryFn: () => fetchItems<Advert>('/adverts'),
  staleTime: 60 * 60_000,
})
