import { GALLERY_PAGE_SIZE, type GalleryCar, type GalleryFilters, type GalleryPage } from '@teledial/domain'
import { and, desc, eq, isNotNull, lte, type SQL, sql } from 'drizzle-orm'
import type { AppContext } from '../context'
import { cars } from '../models/Car'
import { carPhotos } from '../models/CarPhoto'
import { listings } from '../models/Listing'
import { encodeGalleryCursor, type GalleryCursor } from '../utils/galleryCursor'
import { requireFirstRow } from '../utils/HttpError'
import { getPreparedQuery } from '../utils/preparedQueries'
import { serializePhoto, type StoredPhoto } from '../utils/renditions'
import { buildJsonObject } from '../utils/sqlJson'
import { CAR_BASE_COLUMNS, CAR_PHOTO_COLUMNS } from './carQueries'
import { isCarVisible, isOwnerNotBlockedBy } from './carVisibility'
import { isActiveListingOfCar } from './listingQueries'

interface GalleryRow {
  createdAt: string
  car: Omit<GalleryCar, 'coverPhoto'> & { coverPhoto: StoredPhoto | null }
}

// As a join, this would make PostgreSQL underestimate the matches and sort them all instead of stopping after a page.
const ACTIVE_LISTING_ID = sql`(select ${listings.id} from ${listings} where ${isActiveListingOfCar})`

// The copied price selects the index, but stays set while an overdue listing awaits the expiry job.
const isForSale = sql`${isNotNull(cars.listedPriceGbp)} and ${isNotNull(ACTIVE_LISTING_ID)}`

/** The condition that each request parameter adds when it is set. */
const CONDITIONS = {
  viewerId: isOwnerNotBlockedBy(sql.placeholder('viewerId')),
  cursorId: sql`(${cars.createdAt}, ${cars.id}) < (${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`,
  modelId: eq(cars.modelId, sql.placeholder('modelId')),
  year: eq(cars.year, sql.placeholder('year')),
  transmission: eq(cars.transmission, sql.placeholder('transmission')),
  forSale: isForSale,
  maxPriceGbp: lte(cars.listedPriceGbp, sql.placeholder('maxPriceGbp')),
} satisfies Record<keyof GalleryFilters | 'viewerId' | 'cursorId', SQL>

const PARAMETER_NAMES = Object.keys(CONDITIONS) as (keyof typeof CONDITIONS)[]

// Parsing one JSON value takes less of this process's time than mapping twelve columns of each row.
const CAR_JSON = buildJsonObject({
  ...CAR_BASE_COLUMNS,
  coverPhoto: sql`(
    select ${buildJsonObject(CAR_PHOTO_COLUMNS)}
    from ${carPhotos} where ${eq(carPhotos.carId, cars.id)} and ${carPhotos.position} = 0
  )`,
  listing: sql`case when ${isForSale} then ${buildJsonObject({ priceGbp: cars.listedPriceGbp })} end`,
})

// Drizzle's limit() binds its value, and a reusable plan must know that only one page is needed.
const selectPageRows = (conditions: SQL[]): SQL => sql`
  select ${cars.createdAt} as "createdAt", ${CAR_JSON} as car
  from ${cars}
  where ${and(isCarVisible, ...conditions)}
  order by ${desc(cars.createdAt)}, ${desc(cars.id)}
  limit ${sql.raw(String(GALLERY_PAGE_SIZE + 1))}`

/** Returns one page of the cars that `viewerId` can see, newest first. */
export const getGalleryPage = async (
  { db, config }: AppContext,
  viewerId: string | null,
  { cursor, ...filters }: GalleryFilters & { cursor?: GalleryCursor },
): Promise<GalleryPage> => {
  const forSale = filters.forSale || filters.maxPriceGbp !== undefined
  const parameters = { ...filters, forSale, viewerId, cursorId: cursor?.id, cursorTime: cursor?.createdAt }
  const setNames = PARAMETER_NAMES.filter((name) => parameters[name])

  // One statement per combination of parameters, named by their indexes because a name is limited to 63 characters.
  const statementName = `getGalleryPage${setNames.map((name) => PARAMETER_NAMES.indexOf(name)).join('')}`
  const query = getPreparedQuery(db, statementName, () =>
    db
      .select({ rows: sql<GalleryRow[]>`coalesce(json_agg(page), '[]')` })
      .from(sql`(${selectPageRows(setNames.map((name) => CONDITIONS[name]))}) page`),
  )
  const { rows } = requireFirstRow(await query.execute(parameters))

  const pageRows = rows.slice(0, GALLERY_PAGE_SIZE)
  const cursorRow = rows.length > GALLERY_PAGE_SIZE ? pageRows.at(-1) : undefined
  return {
    items: pageRows.map(({ car }) => ({
      ...car,
      coverPhoto: car.coverPhoto && serializePhoto(config.PUBLIC_URL, car.coverPhoto),
    })),
    nextCursor: cursorRow
      ? encodeGalleryCursor({ createdAt: new Date(cursorRow.createdAt), id: cursorRow.car.id })
      : null,
  }
}
