import { queryOptions } from '@tanstack/react-query'
import type { PublicProfile, ReportInput } from '@teledial/domain'
import { apiClient, fetchItems } from './apiClient'
import { invalidatePublicCars, QUERY_KEYS, queryClient, updateCachedData } from './queryClient'

export const blockedMembersQuery = queryOptions({
  queryKey: [...QUERY_KEYS.member, 'blocks'],
  queryFn: () => fetchItems<PublicProfile>('/me/blocks'),
})

/** Reports a car to the club's editors. */
export const reportCar = async (carId: string, report: ReportInput): Promise<void> => {
  await apiClient.post(`/cars/${carId}/reports`, report)
}

/** Hides a member's cars from the signed-in member. */
export const blockMember = async (profileId: string): Promise<void> => {
  await apiClient.post('/me/blocks', { profileId })
  void queryClient.invalidateQueries(blockedMembersQuery)
  invalidatePublicCars()
}

/** Removes a block. */
export const unblockMember = async (profileId: string): Promise<void> => {
  await apiClient.delete(`/me/blocks/${profileId}`)
  await updateCachedData(blockedMembersQuery.queryKey, (members) => members.filter(({ id }) => id !== profileId))
  invalidatePublicCars()
}

/** Hides a car from everyone but its owner. Editors only. */
export const hideCar = async (carId: string): Promise<void> => {
  await apiClient.post(`/cars/${carId}/hide`)
  invalidatePublicCars()
}

/** Hides a listing and leaves its car in the gallery. Editors only. */
export const hideListing = async (listingId: string): Promise<void> => {
  await apiClient.post(`/listings/${listingId}/hide`)
  invalidatePublicCars()
}
