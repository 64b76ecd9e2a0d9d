import { useQueries, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import * as ArticleService from '../services/ArticleService'
import * as CatalogueService from '../services/CatalogueService'
import * as EventService from '../services/EventService'
import * as GalleryService from '../services/GalleryService'
import * as GarageService from '../services/GarageService'
import { queryClient } from '../services/queryClient'
import * as ServiceRecordService from '../services/ServiceRecordService'
import { useIsOffline } from '../stores/connectionStore'
import { useIsSignedIn } from '../stores/sessionStore'
import { ignoreError } from '../utils/errors'

const SERVICE_HISTORY_REFRESH_INTERVAL_MS = 60 * 60_000

/** Keeps the content that must be readable offline cached, whether or not its screen has been opened. */
export const useOfflinePrefetch = (): void => {
  const isOffline = useIsOffline()
  const isSignedIn = useIsSignedIn()

  useQuery(CatalogueService.modelsQuery)
  useQuery(EventService.eventsQuery)
  const { data: articles } = useQuery(ArticleService.articlesQuery)
  const { data: ownCars = [] } = useQuery({ ...GarageService.ownCarsQuery, enabled: isSignedIn })
  useQueries({
    queries: ownCars.map(({ id }) => ({
      ...ServiceRecordService.buildRecordsQuery(id),
      staleTime: SERVICE_HISTORY_REFRESH_INTERVAL_MS,
    })),
  })

  useEffect(() => {
    void queryClient.prefetchInfiniteQuery(GalleryService.buildGalleryQuery({}))
  }, [])

  useEffect(() => {
    if (articles && !isOffline) {
      // An interrupted download resumes when the connection returns.
      ArticleService.prefetchBodies(articles).catch(ignoreError)
    }
  }, [articles, isOffline])
}
