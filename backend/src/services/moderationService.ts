import type { Listing } from '@teledial/domain'
import { eq } from 'drizzle-orm'
import type { AppContext } from '../context'
import { cars } from '../models/Car'
import { runTransaction } from '../utils/database'
import { requireFirstRow } from '../utils/HttpError'
import { updateListingRow, lockListing } from './listingQueries'

/** Removes a car from public view until an editor unhides it in the database console. */
export const hideCar = async ({ db }: AppContext, carId: string): Promise<void> => {
  requireFirstRow(await db.update(cars).set({ hidden: true }).where(eq(cars.id, carId)).returning({ id: cars.id }))
}

/** Moves a listing in any status to hidden, which also blocks new listings for its car. */
export const hideListing = ({ db }: AppContext, listingId: string): Promise<Listing> =>
  runTransaction(db, async (tx) => {
    await lockListing(tx, listingId)
    return updateListingRow(tx, listingId, { status: 'hidden' })
  })
