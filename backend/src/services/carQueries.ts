import { and, eq, type SQL, sql } from 'drizzle-orm'
import { type CarRow, cars } from '../models/Car'
import { carPhotos } from '../models/CarPhoto'
import type { Transaction } from '../utils/database'
import { requireFirstRow } from '../utils/HttpError'
import type { StoredPhoto } from '../utils/renditions'
import { aggregateAsJson } from '../utils/sqlJson'

/** The columns of a `CarBase`. The chassis number is private, so it is not among them. */
export const CAR_BASE_COLUMNS = {
  id: cars.id,
  modelId: cars.modelId,
  year: cars.year,
  transmission: cars.transmission,
  colourId: cars.colourId,
  colourText: cars.colourText,
  mileage: cars.mileage,
}

export const CAR_PHOTO_COLUMNS = {
  storageKey: carPhotos.storageKey,
  width: carPhotos.width,
  height: carPhotos.height,
}

/** The columns that `CarDetail` and `OwnCar` share. */
export const CAR_DETAIL_COLUMNS = {
  ...CAR_BASE_COLUMNS,
  notes: cars.notes,
  isPublic: cars.isPublic,
  hidden: cars.hidden,
  photos: sql<StoredPhoto[]>`(
    select ${aggregateAsJson(CAR_PHOTO_COLUMNS, carPhotos.position)}
    from ${carPhotos} where ${eq(carPhotos.carId, cars.id)}
  )`,
}

/** Builds the condition that selects `carId` only when `ownerId` owns it. */
export const matchOwnCar = (ownerId: string, carId: string): SQL | undefined =>
  and(eq(cars.id, carId), eq(cars.ownerId, ownerId))

/** Locks the matching car, which serializes every write to it, its photos, listings and service records. */
export const lockCar = async (tx: Transaction, condition: SQL | undefined): Promise<CarRow> =>
  requireFirstRow(await tx.select().from(cars).where(condition).for('update'))
