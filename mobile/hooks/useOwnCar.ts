import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { OwnCar } from '@teledial/domain'
import * as GarageService from '../services/GarageService'

interface OwnCarResult {
  car: OwnCar | undefined
  carsQuery: UseQueryResult<OwnCar[]>
}

/** Finds one of the member's cars in the cached list. */
export const useOwnCar = (carId: string | undefined): OwnCarResult => {
  const carsQuery = useQuery(GarageService.ownCarsQuery)
  return { car: carsQuery.data?.find(({ id }) => id === carId), carsQuery }
}
