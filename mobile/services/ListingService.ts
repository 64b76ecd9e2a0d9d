import { isListingOpen, type Listing, type ListingInput } from '@teledial/domain'
import type { AxiosResponse } from 'axios'
import { apiClient } from './apiClient'
import * as GarageService from './GarageService'
import { invalidatePublicCars, queryClient, updateCachedData } from './queryClient'

type ListingAction = 'publish' | 'mark-sold' | 'withdraw' | 'renew'

const cacheListingResponse = async (request: Promise<AxiosResponse<Listing>>): Promise<Listing> => {
  try {
    const { data: listing } = await request
    await updateCachedData(GarageService.ownCarsQuery.queryKey, (cars) =>
      cars.map((car) => (car.id === listing.carId ? { ...car, listing } : car)),
    )
    return listing
  } catch (error) {
    // After a conflict or a timeout, the server's listing may differ from the cached one.
    void queryClient.invalidateQueries(GarageService.ownCarsQuery)
    throw error
  } finally {
    invalidatePublicCars()
  }
}

/** Replaces the fields of a car's open listing, or creates a draft when it has none. */
export const saveListing = async (carId: string, input: ListingInput): Promise<Listing> => {
  // Fetches only after a failure, because a request whose response was lost may have created the draft.
  const cars = await queryClient.fetchQuery({ ...GarageService.ownCarsQuery, staleTime: Infinity })
  const listing = cars.find(({ id }) => id === carId)?.listing
  return cacheListingResponse(
    listing && isListingOpen(listing)
      ? apiClient.put(`/listings/${listing.id}`, input)
      : apiClient.post('/listings', { ...input, carId }),
  )
}

/** Publishes, closes or renews a listing. */
export const applyListingAction = (listingId: string, action: ListingAction): Promise<Listing> =>
  cacheListingResponse(apiClient.post(`/listings/${listingId}/${action}`))
