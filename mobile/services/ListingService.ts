import type { Listing, ListingInput } from '@teledial/domain'
import type { AxiosResponse } from 'axios'
import { apiClient } from './apiClient'
import * as GarageService from './GarageService'
import { invalidatePublicCars, queryClient, updateCachedData } from './queryClient'

export type ListingAction = 'publish' | 'mark-sold' | 'withdraw' | 'renew'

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

/** Creates a draft listing for a car. */
export const createListing = (carId: string, input: ListingInput): Promise<Listing> =>
  cacheListingResponse(apiClient.post('/listings', { ...input, carId }))

/** Replaces the fields of a draft or active listing. */
export const updateListing = (listingId: string, input: ListingInput): Promise<Listing> =>
  cacheListingResponse(apiClient.put(`/listings/${listingId}`, input))

/** Publishes, closes or renews a listing. */
export const applyListingAction = (listingId: string, action: ListingAction): Promise<Listing> =>
  cacheListingResponse(apiClient.post(`/listings/${listingId}/${action}`))
