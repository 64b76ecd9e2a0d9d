import { queryOptions } from '@tanstack/react-query'
import type { CarInput, OwnCar } from '@teledial/domain'
import { apiClient, fetchItems } from './apiClient'
import { invalidatePublicCars, QUERY_KEYS, queryClient, updateCachedData } from './queryClient'
import * as ServiceRecordService from './ServiceRecordService'

export const ownCarsQuery = queryOptions({
  queryKey: [...QUERY_KEYS.member, 'cars'],
  queryFn: () => fetchItems<OwnCar>('/me/cars'),
})

/** Creates or replaces the car `carId`. */
export const saveOwnCar = async (carId: string, input: CarInput): Promise<void> => {
  const { data: savedCar } = await apiClient.put<OwnCar>(`/me/cars/${carId}`, input)
  await updateCachedData(ownCarsQuery.queryKey, (cars) =>
    [savedCar, ...cars.filter(({ id }) => id !== carId)].sort((first, second) =>
      second.createdAt.localeCompare(first.createdAt),
    ),
  )
  invalidatePublicCars()
}

/** Deletes a car with its photos, listings and service history. */
export const deleteOwnCar = async (carId: string): Promise<void> => {
  await apiClient.delete(`/me/cars/${carId}`)
  await updateCachedData(ownCarsQuery.queryKey, (cars) => cars.filter(({ id }) => id !== carId))
  queryClient.removeQueries({ queryKey: ServiceRecordService.buildRecordsQuery(carId).queryKey })
  invalidatePublicCars()
}
