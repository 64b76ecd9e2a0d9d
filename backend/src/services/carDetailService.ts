import { type CarDetail, findPerformanceRecord } from '@teledial/domain'
import { and, eq, or, sql } from 'drizzle-orm'
import type { AppContext } from '../context'
import { cars } from '../models/Car'
import { listings } from '../models/Listing'
import { profiles } from '../models/Profile'
import { requireFirstRow } from '../utils/HttpError'
import { getPreparedQuery } from '../utils/preparedQueries'
import { serializePhoto } from '../utils/renditions'
import { CAR_DETAIL_COLUMNS } from './carQueries'
import { isCarVisible, isOwnerNotBlockedBy } from './carVisibility'
import * as catalogueService from './catalogueService'
import { isActiveListingOfCar, LISTING_COLUMNS, serializeListing } from './listingQueries'
import * as profileService from './profileService'

/** Returns the public detail of a car that `viewerId` owns or can see. */
export const getCarDetail = async (
  { db, config }: AppContext,
  viewerId: string | null,
  carId: string,
): Promise<CarDetail> => {
  const query = getPreparedQuery(db, 'getCarDetail', () => {
    const viewer = sql.placeholder('viewerId')
    return db
      .select({
        ...CAR_DETAIL_COLUMNS,
        owner: profileService.PUBLIC_PROFILE_COLUMNS,
        listing: LISTING_COLUMNS,
        performanceRecords: catalogueService.selectPerformanceRecords(cars.modelId),
      })
      .from(cars)
      .innerJoin(profiles, eq(profiles.id, cars.ownerId))
      .leftJoin(listings, isActiveListingOfCar)
      .where(
        and(
          eq(cars.id, sql.placeholder('carId')),
          or(eq(cars.ownerId, viewer), and(isCarVisible, isOwnerNotBlockedBy(viewer))),
        ),
      )
  })

  const { photos, listing, performanceRecords, ...car } = requireFirstRow(await query.execute({ carId, viewerId }))
  return {
    ...car,
    photos: photos.map((photo) => serializePhoto(config.PUBLIC_URL, photo)),
    performanceRecord: findPerformanceRecord(performanceRecords, car),
    listing: listing && serializeListing(listing),
  }
}
