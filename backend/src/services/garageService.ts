import type { CarInput, OwnCar } from '@teledial/domain'
import { desc, eq, inArray, type SQL, sql } from 'drizzle-orm'
import type { AppContext } from '../context'
import { type CarRow, cars } from '../models/Car'
import { carPhotos } from '../models/CarPhoto'
import { listings } from '../models/Listing'
import { serviceRecords } from '../models/ServiceRecord'
import { uploads } from '../models/Upload'
import { runTransaction, type Transaction } from '../utils/database'
import { requireFirstRow } from '../utils/HttpError'
import { serializePhoto } from '../utils/renditions'
import { NOW } from '../utils/sqlTime'
import { CAR_DETAIL_COLUMNS, lockCar, matchOwnCar } from './carQueries'
import * as carRules from './carRules'
import { LISTING_COLUMNS, serializeListing } from './listingQueries'
import * as serviceRecordService from './serviceRecordService'
import * as uploadService from './uploadService'

const isLatestListingOfCar = sql`${listings.id} = (
  select latest.id from ${listings} latest where latest.car_id = ${cars.id} order by latest.created_at desc limit 1
)`

const findOwnCars = async ({ db, config }: AppContext, condition: SQL | undefined): Promise<OwnCar[]> => {
  const rows = await db
    .select({
      ...CAR_DETAIL_COLUMNS,
      chassisNo: cars.chassisNo,
      createdAt: cars.createdAt,
      updatedAt: cars.updatedAt,
      listing: LISTING_COLUMNS,
    })
    .from(cars)
    .leftJoin(listings, isLatestListingOfCar)
    .where(condition)
    .orderBy(desc(cars.createdAt))

  return rows.map((row) => ({
    ...row,
    photos: row.photos.map((photo) => serializePhoto(config.PUBLIC_URL, photo)),
    listing: row.listing && serializeListing(row.listing),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }))
}

/** Deletes the car's photo rows and returns their storage keys. */
const detachPhotos = async (tx: Transaction, carId: string): Promise<string[]> => {
  const rows = await tx.delete(carPhotos).where(eq(carPhotos.carId, carId)).returning()
  return rows.map(({ storageKey }) => storageKey)
}

const replacePhotos = async (tx: Transaction, car: CarRow, storageKeys: string[]): Promise<void> => {
  const previousKeys = await detachPhotos(tx, car.id)
  const photos = await uploadService.claimUploads(tx, {
    ownerId: car.ownerId,
    storageKeys,
    previousKeys,
    field: 'photoStorageKeys',
  })
  if (photos.length > 0) {
    await tx.insert(carPhotos).values(photos.map((photo, position) => ({ ...photo, carId: car.id, position })))
  }
}

/** Lists the member's cars, newest first. */
export const listOwnCars = (context: AppContext, ownerId: string): Promise<OwnCar[]> =>
  findOwnCars(context, eq(cars.ownerId, ownerId))

/** Creates the car `carId`, or replaces it if `ownerId` owns it. */
export const saveOwnCar = async (
  context: AppContext,
  ownerId: string,
  carId: string,
  input: CarInput,
): Promise<OwnCar> => {
  const { photoStorageKeys, ...fields } = input
  await runTransaction(context.db, async (tx) => {
    await carRules.assertGarageHasCapacity(tx, ownerId, carId)
    await carRules.assertCarMatchesCatalogue(tx, input)
    // The upsert locks the car row. It returns no row when another member owns `carId`.
    const car = requireFirstRow(
      await tx
        .insert(cars)
        .values({ ...fields, id: carId, ownerId })
        .onConflictDoUpdate({
          target: cars.id,
          set: { ...fields, updatedAt: NOW },
          setWhere: eq(cars.ownerId, ownerId),
        })
        .returning(),
    )
    await carRules.assertActiveListingStaysValid(tx, carId, input)
    await replacePhotos(tx, car, photoStorageKeys)
  })
  return requireFirstRow(await findOwnCars(context, matchOwnCar(ownerId, carId)))
}

/** Deletes a car with its photos, listings, service records and receipts. */
export const deleteOwnCar = ({ db }: AppContext, ownerId: string, carId: string): Promise<void> =>
  runTransaction(db, async (tx) => {
    await lockCar(tx, matchOwnCar(ownerId, carId))
    await uploadService.deleteUploads(tx, inArray(uploads.storageKey, await detachPhotos(tx, carId)))
    await serviceRecordService.deleteReceipts(tx, eq(serviceRecords.carId, carId))
    await tx.delete(cars).where(eq(cars.id, carId))
  })
