import { z } from 'zod'
import { type Contact, emailSchema, mobileNumberSchema, phoneNumberSchema } from './contact'
import { formatPounds } from './format'
import { createIntegerSchema, POUND_SIGN_PATTERN } from './numberFields'
import { createNotesSchema, createTextSchema } from './textFields'
import { normalizeTypedValue } from './typedText'

export const LISTING_STATUSES = ['draft', 'active', 'sold', 'withdrawn', 'hidden'] as const
export type ListingStatus = (typeof LISTING_STATUSES)[number]

export const LISTING_LIFETIME_DAYS = 90
export const MIN_PRICE_GBP = 100
export const MAX_PRICE_GBP = 10_000_000
export const MAX_LISTING_DESCRIPTION_LENGTH = 4000

export interface Listing extends Contact {
  id: string
  carId: string
  status: ListingStatus
  priceGbp: number
  locationArea: string
  description: string
  publishedAt: string | null
  endsAt: string | null
}

const FULL_POSTCODE_PATTERN = /\b[a-z]{1,2}\d[a-z\d]?[ ,.-]*\d[a-z]{2}\b/i

export const priceSchema = createIntegerSchema({
  min: MIN_PRICE_GBP,
  max: MAX_PRICE_GBP,
  unitPattern: POUND_SIGN_PATTERN,
  formatMessage: 'Enter the price in whole pounds, like 25,000.',
  rangeMessage: `Enter a price from ${formatPounds(MIN_PRICE_GBP)} to ${formatPounds(MAX_PRICE_GBP)}.`,
})

const listingFieldsSchema = z.object({
  priceGbp: priceSchema,
  locationArea: createTextSchema({ minLength: 2, maxLength: 60, requiredMessage: 'Enter a town or county.' }).refine(
    (locationArea) => !FULL_POSTCODE_PATTERN.test(normalizeTypedValue(locationArea)),
    'A full postcode shows where the car is kept. Enter a town or county.',
  ),
  description: createNotesSchema(MAX_LISTING_DESCRIPTION_LENGTH),
})

export const listingInputSchema = z.discriminatedUnion(
  'contactMethod',
  [
    listingFieldsSchema.extend({ contactMethod: z.literal('email'), contactValue: emailSchema }),
    listingFieldsSchema.extend({ contactMethod: z.literal('phone'), contactValue: phoneNumberSchema }),
    listingFieldsSchema.extend({ contactMethod: z.literal('message'), contactValue: mobileNumberSchema }),
  ],
  'Choose how buyers should contact you.',
)
export type ListingInput = z.output<typeof listingInputSchema>

const NEXT_STATUSES: Record<ListingStatus, ListingStatus[]> = {
  draft: ['active', 'withdrawn', 'hidden'],
  active: ['sold', 'withdrawn', 'hidden'],
  sold: ['hidden'],
  withdrawn: ['hidden'],
  hidden: [],
}

/** Returns whether a listing may move from `currentStatus` to `nextStatus`. */
export const canTransitionListing = (currentStatus: ListingStatus, nextStatus: ListingStatus): boolean =>
  NEXT_STATUSES[currentStatus].includes(nextStatus)

/** Returns whether the listing is a draft or active; a car has at most one such listing. */
export const isListingOpen = ({ status }: { status: ListingStatus }): boolean =>
  status === 'draft' || status === 'active'
