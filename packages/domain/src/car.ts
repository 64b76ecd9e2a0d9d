import { z } from 'zod'
import { type PerformanceRecord, type Transmission, TRANSMISSIONS, yearSchema } from './catalogue'
import { formatNumber } from './format'
import type { Listing } from './listing'
import { createIntegerSchema } from './numberFields'
import { createStorageKeysSchema, type Photo } from './photo'
import type { PublicProfile } from './profile'
import { createNotesSchema, createTextSchema, makeOptional } from './textFields'

export const MAX_CAR_PHOTOS = 8
export const MAX_MILEAGE = 999_999
export const MAX_NOTES_LENGTH = 2000

/** The fields that every representation of a car has. */
export interface CarBase {
  id: string
  modelId: string
  year: number
  transmission: Transmission | null
  colourId: string | null
  colourText: string | null
  mileage: number | null
}

/** A car as anyone may see it; `listing` is its active listing. */
export interface CarDetail extends CarBase {
  notes: string
  isPublic: boolean
  hidden: boolean
  photos: Photo[]
  performanceRecord: PerformanceRecord | null
  listing: Listing | null
  owner: PublicProfile
}

/** A car as its owner sees it; `listing` is its latest listing in any status. */
export interface OwnCar extends Omit<CarDetail, 'performanceRecord' | 'owner'> {
  chassisNo: string | null
  createdAt: string
  updatedAt: string
}

export const mileageSchema = createIntegerSchema({
  min: 0,
  max: MAX_MILEAGE,
  unitPattern: /mi(les?)?\.?$/i,
  formatMessage: 'Enter the mileage in whole miles, like 86,500.',
  rangeMessage: `Enter a mileage from 0 to ${formatNumber(MAX_MILEAGE)}.`,
})

export const carInputSchema = z
  .object({
    modelId: z.uuid('Choose a model from the list.'),
    year: yearSchema,
    transmission: makeOptional(z.enum(TRANSMISSIONS, 'Choose Manual, Automatic or Not sure.')),
    chassisNo: makeOptional(createTextSchema({ maxLength: 30 }).toUpperCase()),
    colourId: makeOptional(z.uuid('Choose a colour from the list.')),
    colourText: makeOptional(createTextSchema({ maxLength: 60 })),
    mileage: makeOptional(mileageSchema),
    notes: createNotesSchema(MAX_NOTES_LENGTH),
    isPublic: z.boolean('Choose whether the car appears in the Gallery.'),
    photoStorageKeys: createStorageKeysSchema(MAX_CAR_PHOTOS),
  })
  .refine((car) => car.colourId === null || car.colourText === null, {
    path: ['colourText'],
    error: 'Choose a colour from the list or type your own, not both.',
  })
export type CarInput = z.output<typeof carInputSchema>
