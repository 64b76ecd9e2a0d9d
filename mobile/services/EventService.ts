import { queryOptions } from '@tanstack/react-query'
import type { ClubEvent } from '@teledial/domain'
import { fetchItems } from './apiClient'

export const eventsQuery = queryOptions({
  queryKey: ['events'],
  queryFn: () => fetchItems<ClubEvent>('/events'),
  // A notification can open an event that the cached list does not have yet.
  staleTime: 0,
})
