import { z } from 'zod'
import { MAX_NOTES_LENGTH, mileageSchema } from './car'
import { formatPounds } from './format'
import { parseTypedNumber, POUND_SIGN_PATTERN } from './numberFields'
import { createStorageKeysSchema, type Photo } from './photo'
import { createNotesSchema, createTextSchema, makeOptional } from './textFields'
import { getUkDate } from './ukTime'

export const WORK_TYPES = [
  'timingBelt',
  'waterPump',
  'oilChange',
  'brakeFluid',
  'flexPlateCheck',
  'mot',
  'fuelHoses',
  'brakes',
  'tyres',
  'suspension',
  'gearbox',
  'electrics',
  'airConditioning',
  'bodywork',
  'other',
] as const
export type WorkType = (typeof WORK_TYPES)[number]

export const MAX_RECEIPT_PHOTOS = 4
export const MAX_COST_PENCE = 100_000_000
/** The first 928s were built in 1977. */
export const EARLIEST_SERVICE_DATE = '1977-01-01'

export interface ServiceRecord {
  id: string
  carId: string
  /** A calendar date in `YYYY-MM-DD` form. */
  serviceDate: string
  workTypes: WorkType[]
  mileage: number | null
  garageName: string | null
  costPence: number | null
  notes: string
  receipts: Photo[]
}

const COST_FORMAT_MESSAGE = 'Enter the cost in pounds, like 1,250.50.'
const WORK_TYPES_MESSAGE = 'Choose the work that was done.'

const costPenceSchema = z
  .number(COST_FORMAT_MESSAGE)
  .min(0, 'The cost can’t be negative.')
  .max(MAX_COST_PENCE, `Enter a cost of up to ${formatPounds(MAX_COST_PENCE / 100)}.`)
  .int(COST_FORMAT_MESSAGE)

export const serviceRecordInputSchema = z.object({
  serviceDate: z.iso
    .date({ error: 'Choose the date of the work.', abort: true })
    .refine((date) => date <= getUkDate(), 'The date can’t be in the future.')
    .refine((date) => date >= EARLIEST_SERVICE_DATE, 'The date can’t be before the first 928 was built, in 1977.'),
  workTypes: z
    .array(z.enum(WORK_TYPES, WORK_TYPES_MESSAGE), WORK_TYPES_MESSAGE)
    .min(1, WORK_TYPES_MESSAGE)
    .transform((workTypes) => WORK_TYPES.filter((workType) => workTypes.includes(workType))),
  mileage: makeOptional(mileageSchema),
  garageName: makeOptional(createTextSchema({ maxLength: 80 })),
  costPence: makeOptional(costPenceSchema),
  notes: createNotesSchema(MAX_NOTES_LENGTH),
  receiptStorageKeys: makeOptional(createStorageKeysSchema(MAX_RECEIPT_PHOTOS)).transform((keys) => keys ?? []),
})
export type ServiceRecordInput = z.output<typeof serviceRecordInputSchema>

/** The input schema with `costPence` typed in pounds, as the form takes it. */
export const serviceRecordFormSchema = serviceRecordInputSchema.extend({
  costPence: makeOptional(
    z
      .string(COST_FORMAT_MESSAGE)
      .transform((pounds) => Math.round(parseTypedNumber(pounds, POUND_SIGN_PATTERN) * 100))
      .pipe(costPenceSchema),
  ),
})
