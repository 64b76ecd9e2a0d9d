import { canTransitionListing, type Listing, type ListingStatus } from '@teledial/domain'
import { and, eq, inArray, sql } from 'drizzle-orm'
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core'
import { type CarRow, cars } from '../models/Car'
import { type ListingRow, listings } from '../models/Listing'
import type { Transaction } from '../utils/database'
import { HttpError, requireFirstRow } from '../utils/HttpError'
import { lockCar } from './carQueries'

// The status is a literal so that a prepared statement can use the partial index on open listings.
export const isListingActive = sql`(${listings.status} = 'active' and ${listings.endsAt} > now())`
export const isListingOverdue = sql`(${listings.status} = 'active' and ${listings.endsAt} <= now())`

/** The join condition for the active listing of a row of `cars`. */
export const isActiveListingOfCar = and(eq(listings.carId, cars.id), isListingActive)

export const LISTING_COLUMNS = {
  id: listings.id,
  carId: listings.carId,
  status: listings.status,
  priceGbp: listings.priceGbp,
  locationArea: listings.locationArea,
  contactMethod: listings.contactMethod,
  contactValue: listings.contactValue,
  description: listings.description,
  publishedAt: listings.publishedAt,
  endsAt: listings.endsAt,
}

/** Converts a row of `LISTING_COLUMNS`, reporting an overdue listing as withdrawn before the expiry job has run. */
export const serializeListing = (row: Pick<ListingRow, keyof Listing>): Listing => {
  const isOverdue = row.status === 'active' && row.endsAt !== null && row.endsAt <= new Date()
  return {
    ...row,
    status: isOverdue ? 'withdrawn' : row.status,
    publishedAt: row.publishedAt?.toISOString() ?? null,
    endsAt: row.endsAt?.toISOString() ?? null,
  }
}

/** Locks the listing's car, if `ownerId` is absent or owns it, and then reads the listing. */
export const lockListing = async (
  tx: Transaction,
  listingId: string,
  ownerId?: string,
): Promise<{ car: CarRow; listing: Listing }> => {
  const carIdQuery = tx.select({ carId: listings.carId }).from(listings).where(eq(listings.id, listingId))
  const car = await lockCar(tx, and(inArray(cars.id, carIdQuery), ownerId ? eq(cars.ownerId, ownerId) : undefined))
  const rows = await tx.select(LISTING_COLUMNS).from(listings).where(eq(listings.id, listingId)).for('update')
  return { car, listing: serializeListing(requireFirstRow(rows)) }
}

/** Throws a 409 error unless `listing` may move to `nextStatus`. */
export const assertCanTransition = ({ status }: Listing, nextStatus: ListingStatus): void => {
  if (!canTransitionListing(status, nextStatus)) {
    throw new HttpError(409, 'LISTING_STATUS_CONFLICT', { values: { status } })
  }
}

/** Applies `changes` to a listing that `lockListing` has locked. */
export const updateListingRow = async (
  tx: Transaction,
  listingId: string,
  changes: PgUpdateSetSource<typeof listings>,
): Promise<Listing> => {
  const rows = await tx.update(listings).set(changes).where(eq(listings.id, listingId)).returning(LISTING_COLUMNS)
  return serializeListing(requireFirstRow(rows))
}

/** Changes the active listing of a locked car to withdrawn if it is past its `endsAt`. */
export const withdrawOverdueListing = async (tx: Transaction, carId: string): Promise<void> => {
  await tx
    .update(listings)
    .set({ status: 'withdrawn' })
    .where(and(eq(listings.carId, carId), isListingOverdue))
}
