import { useInfiniteQuery } from '@tanstack/react-query'
import type { GalleryCar } from '@teledial/domain'
import { type ReactElement, useCallback } from 'react'
import type { ListRenderItem } from 'react-native'
import QueryFallback from '../components/common/QueryFallback'
import GalleryCard from '../components/gallery/GalleryCard'
import GalleryEmptyState from '../components/gallery/GalleryEmptyState'
import GalleryFilterBar from '../components/gallery/GalleryFilterBar'
import ListScreen from '../components/layout/ListScreen'
import { useModels } from '../hooks/useModels'
import * as GalleryService from '../services/GalleryService'
import { useGalleryFilterStore } from '../stores/galleryFilterStore'

/** The paged, filtered list of community cars. */
const GalleryScreen = (): ReactElement => {
  const models = useModels()
  const query = useInfiniteQuery(GalleryService.buildGalleryQuery(useGalleryFilterStore()))
  const { data, error, hasNextPage, isFetching, fetchNextPage } = query

  const renderCar = useCallback<ListRenderItem<GalleryCar>>(
    ({ item }) => <GalleryCard car={item} models={models} />,
    [models],
  )

  const loadNextPage = (): void => {
    // After a failure the footer offers Retry; loading again on every scroll event would loop.
    if (hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void fetchNextPage()
    }
  }

  return (
    <ListScreen
      query={query}
      data={data?.pages.flatMap((page) => page.items)}
      renderItem={renderCar}
      // Each mounted card downloads a photo, so only those near the viewport are mounted.
      initialNumToRender={3}
      windowSize={5}
      onEndReached={loadNextPage}
      ListHeaderComponent={GalleryFilterBar}
      ListFooterComponent={hasNextPage ? <QueryFallback query={{ error, isFetching, refetch: fetchNextPage }} /> : null}
      emptyState={<GalleryEmptyState />}
    />
  )
}

export default GalleryScreen
