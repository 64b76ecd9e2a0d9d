import { isListingOpen, type Listing, LISTING_LIFETIME_DAYS, type ListingInput } from '@teledial/domain'
import { and, eq } from 'drizzle-orm'
import type { AppContext } from '../context'
import type { CarRow } from '../models/Car'
import { carPhotos } from '../models/CarPhoto'
import { listings } from '../models/Listing'
import { runTransaction, type Transaction } from '../utils/database'
import { HttpError, requireFirstRow } from '../utils/HttpError'
import { enqueueJob } from '../utils/jobQueue'
import { addToNow, NOW } from '../utils/sqlTime'
import { lockCar, matchOwnCar } from './carQueries'
import {
  assertCanTransition,
  LISTING_COLUMNS,
  lockListing,
  serializeListing,
  updateListingRow,
  withdrawOverdueListing,
} from './listingQueries'
import * as rateLimitService from './rateLimitService'

const LISTING_END_TIME = addToNow(LISTING_LIFETIME_DAYS, 'days')

const assertCarHasNoHiddenListing = async ({ config }: AppContext, tx: Transaction, carId: string): Promise<void> => {
  if ((await tx.$count(listings, and(eq(listings.carId, carId), eq(listings.status, 'hidden')))) > 0) {
    throw new HttpError(409, 'LISTING_HIDDEN', { values: { supportEmail: config.SUPPORT_EMAIL } })
  }
}

const assertCarIsPublishable = async ({ config }: AppContext, tx: Transaction, car: CarRow): Promise<void> => {
  if (car.hidden) {
    throw new HttpError(409, 'CAR_HIDDEN', { values: { supportEmail: config.SUPPORT_EMAIL } })
  }
  if ((await tx.$count(carPhotos, eq(carPhotos.carId, car.id))) === 0) {
    throw new HttpError(409, 'PHOTO_REQUIRED')
  }
  if (!car.isPublic) {
    throw new HttpError(409, 'CAR_NOT_PUBLIC')
  }
}

/** Creates a draft for a car that has neither an open listing nor a hidden one. */
export const createListing = (
  context: AppContext,
  ownerId: string,
  carId: string,
  input: ListingInput,
): Promise<Listing> =>
  runTransaction(context.db, async (tx) => {
    await lockCar(tx, matchOwnCar(ownerId, carId))
    await assertCarHasNoHiddenListing(context, tx, carId)
    // An overdue listing would otherwise hold the unique index until the expiry job runs.
    await withdrawOverdueListing(tx, carId)

    const existingListings = await tx
      .select({ status: listings.status })
      .from(listings)
      .where(eq(listings.carId, carId))
    if (existingListings.some(isListingOpen)) {
      throw new HttpError(409, 'LISTING_EXISTS')
    }

    const rows = await tx
      .insert(listings)
      .values({ ...input, carId })
      .returning(LISTING_COLUMNS)
    return serializeListing(requireFirstRow(rows))
  })

/** Replaces the fields of a draft or active listing. */
export const updateListing = (
  { db }: AppContext,
  ownerId: string,
  listingId: string,
  input: ListingInput,
): Promise<Listing> =>
  runTransaction(db, async (tx) => {
    const { listing } = await lockListing(tx, listingId, ownerId)
    if (!isListingOpen(listing)) {
      throw new HttpError(409, 'LISTING_STATUS_CONFLICT', { values: { status: listing.status } })
    }
    return updateListingRow(tx, listingId, input)
  })

const activateListing = (context: AppContext, ownerId: string, listingId: string): Promise<Listing> =>
  runTransaction(context.db, async (tx) => {
    const { car, listing } = await lockListing(tx, listingId, ownerId)
    assertCanTransition(listing, 'active')
    await assertCarHasNoHiddenListing(context, tx, car.id)
    await assertCarIsPublishable(context, tx, car)
    await enqueueJob(tx, 'notifyNewListings')
    return updateListingRow(tx, listingId, { status: 'active', publishedAt: NOW, endsAt: LISTING_END_TIME })
  })

/** Changes a draft to active and enqueues the notification job. A refused attempt does not count towards the limit. */
export const publishListing = async (context: AppContext, ownerId: string, listingId: string): Promise<Listing> => {
  await rateLimitService.consumePoint(context, 'PUBLICATION_LIMIT', ownerId)
  try {
    return await activateListing(context, ownerId, listingId)
  } catch (error) {
    await rateLimitService.refundPoint(context, 'PUBLICATION_LIMIT', ownerId)
    throw error
  }
}

/** Marks an active listing sold, or withdraws a draft or active listing. */
export const closeListing = (
  { db }: AppContext,
  ownerId: string,
  listingId: string,
  status: 'sold' | 'withdrawn',
): Promise<Listing> =>
  runTransaction(db, async (tx) => {
    const { listing } = await lockListing(tx, listingId, ownerId)
    assertCanTransition(listing, status)
    return updateListingRow(tx, listingId, { status })
  })

/** Restarts the lifetime of an active listing without notifying anyone. */
export const renewListing = ({ db }: AppContext, ownerId: string, listingId: string): Promise<Listing> =>
  runTransaction(db, async (tx) => {
    const { listing } = await lockListing(tx, listingId, ownerId)
    if (listing.status !== 'active') {
      throw new HttpError(409, 'LISTING_STATUS_CONFLICT', { values: { status: listing.status } })
    }
    return updateListingRow(tx, listingId, { endsAt: LISTING_END_TIME, reminderSentAt: null })
  })
