import type { InfiniteData, QueryKey, UseInfiniteQueryOptions, UseQueryOptions } from '@tanstack/react-query'
import type { CarDetail, GalleryFilters, GalleryPage } from '@teledial/domain'
import { hasGalleryFilters } from '../stores/galleryFilterStore'
import { ignoreNotFound } from '../utils/errors'
import { apiClient } from './apiClient'
import { QUERY_KEYS, queryClient } from './queryClient'

type GalleryQuery = UseInfiniteQueryOptions<GalleryPage, Error, InfiniteData<GalleryPage>, QueryKey, string | null>

const fetchCarDetail = async (carId: string): Promise<CarDetail | null> => {
  const response = await apiClient.get<CarDetail>(`/cars/${carId}`).catch(ignoreNotFound)
  if (!response) {
    // The cached gallery may still list the car.
    void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.gallery })
    return null
  }
  return response.data
}

/** Builds the paged gallery query for `filters`. */
export const buildGalleryQuery = (filters: GalleryFilters): GalleryQuery => ({
  queryKey: hasGalleryFilters(filters) ? [...QUERY_KEYS.filteredGallery, filters] : QUERY_KEYS.gallery,
  queryFn: async ({ pageParam: cursor }) =>
    (await apiClient.get<GalleryPage>('/cars', { params: { ...filters, cursor } })).data,
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
})

/** Builds the query for one car. A removed or hidden car is null, which replaces its offline copy. */
export const buildCarDetailQuery = (carId: string): UseQueryOptions<CarDetail | null> => ({
  queryKey: [...QUERY_KEYS.carDetail, carId],
  queryFn: () => fetchCarDetail(carId),
  staleTime: 0,
})
