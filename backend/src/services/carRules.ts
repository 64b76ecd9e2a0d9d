import { type CarInput, createModelYearSchema } from '@teledial/domain'
import { and, eq, ne } from 'drizzle-orm'
import { z } from 'zod'
import { cars } from '../models/Car'
import { listings } from '../models/Listing'
import { models } from '../models/Model'
import { modelColours } from '../models/ModelColour'
import type { Transaction } from '../utils/database'
import { HttpError } from '../utils/HttpError'
import { isListingActive } from './listingQueries'
import * as profileService from './profileService'

const MAX_CARS_PER_MEMBER = 20

/** Throws a 409 error when saving `carId` would exceed the member's car limit. */
export const assertGarageHasCapacity = async (tx: Transaction, ownerId: string, carId: string): Promise<void> => {
  // The profile lock serializes the member's concurrent inserts, which no car lock can.
  await profileService.lockProfile(tx, ownerId)
  const otherCarCount = await tx.$count(cars, and(eq(cars.ownerId, ownerId), ne(cars.id, carId)))
  if (otherCarCount >= MAX_CARS_PER_MEMBER) {
    throw new HttpError(409, 'CAR_LIMIT', { values: { limit: MAX_CARS_PER_MEMBER } })
  }
}

/** Throws a 400 error unless the model exists and the year and colour belong to it. */
export const assertCarMatchesCatalogue = async (tx: Transaction, input: CarInput): Promise<void> => {
  const [model] = await tx.select().from(models).where(eq(models.id, input.modelId))
  if (!model) {
    throw new HttpError(400, 'MODEL_UNKNOWN', { field: 'modelId' })
  }
  z.object({ year: createModelYearSchema(model) }).parse(input)

  if (input.colourId) {
    const isModelColour = and(eq(modelColours.id, input.colourId), eq(modelColours.modelId, model.id))
    if ((await tx.$count(modelColours, isModelColour)) === 0) {
      throw new HttpError(400, 'COLOUR_UNKNOWN', { field: 'colourId' })
    }
  }
}

/** Throws a 409 error when `input` would make a car with an active listing private or leave it without photos. */
export const assertActiveListingStaysValid = async (tx: Transaction, carId: string, input: CarInput): Promise<void> => {
  if ((await tx.$count(listings, and(eq(listings.carId, carId), isListingActive))) === 0) {
    return
  }
  if (!input.isPublic) {
    throw new HttpError(409, 'LISTED_CAR_MUST_BE_PUBLIC', { field: 'isPublic' })
  }
  if (input.photoStorageKeys.length === 0) {
    throw new HttpError(409, 'LISTED_CAR_NEEDS_PHOTO', { field: 'photoStorageKeys' })
  }
}
