import { GALLERY_PAGE_SIZE, type GalleryFilters, type GalleryPage } from '@teledial/domain'
import { and, desc, eq, isNotNull, lte, sql } from 'drizzle-orm'
import type { AppContext } from '../context'
import { cars } from '../models/Car'
import { carPhotos } from '../models/CarPhoto'
import { listings } from '../models/Listing'
import { encodeGalleryCursor, type GalleryCursor } from '../utils/galleryCursor'
import { serializePhoto } from '../utils/renditions'
import { CAR_BASE_COLUMNS, CAR_PHOTO_COLUMNS } from './carQueries'
import { isCarVisible, isOwnerNotBlockedBy } from './carVisibility'
import { isActiveListingOfCar } from './listingQueries'

/** Returns one page of the cars that `viewerId` can see, newest first. */
export const getGalleryPage = async (
  { db, config }: AppContext,
  viewerId: string | null,
  { cursor, ...filters }: GalleryFilters & { cursor?: GalleryCursor },
): Promise<GalleryPage> => {
  const rows = await db
    .select({
      ...CAR_BASE_COLUMNS,
      createdAt: cars.createdAt,
      coverPhoto: CAR_PHOTO_COLUMNS,
      listing: { priceGbp: listings.priceGbp },
    })
    .from(cars)
    .leftJoin(carPhotos, and(eq(carPhotos.carId, cars.id), eq(carPhotos.position, 0)))
    .leftJoin(listings, isActiveListingOfCar)
    .where(
      and(
        isCarVisible,
        viewerId ? isOwnerNotBlockedBy(viewerId) : undefined,
        cursor ? sql`(${cars.createdAt}, ${cars.id}) < (${cursor.createdAt}, ${cursor.id})` : undefined,
        filters.modelId ? eq(cars.modelId, filters.modelId) : undefined,
        filters.year ? eq(cars.year, filters.year) : undefined,
        filters.transmission ? eq(cars.transmission, filters.transmission) : undefined,
        filters.forSale ? isNotNull(listings.id) : undefined,
        filters.maxPriceGbp ? lte(listings.priceGbp, filters.maxPriceGbp) : undefined,
      ),
    )
    .orderBy(desc(cars.createdAt), desc(cars.id))
    .limit(GALLERY_PAGE_SIZE + 1)

  const pageRows = rows.slice(0, GALLERY_PAGE_SIZE)
  const lastRow = pageRows.at(-1)
  return {
    items: pageRows.map(({ createdAt, coverPhoto, ...car }) => ({
      ...car,
      coverPhoto: coverPhoto && serializePhoto(config.PUBLIC_URL, coverPhoto),
    })),
    nextCursor: lastRow && rows.length > GALLERY_PAGE_SIZE ? encodeGalleryCursor(lastRow) : null,
  }
}
