import { z } from 'zod'
import { formatNumber } from './format'
import { normalizeTypedValue, removeInvisibleCharacters } from './typedText'

// PostgreSQL's char_length counts code points, whereas String.length counts UTF-16 code units.
const countCodePoints = (text: string): number => [...text].length

const collapseWhitespace = (text: string): string => text.replace(/\s+/g, ' ')

const normalizeLineEndings = (text: string): string => text.replace(/\r\n?/g, '\n')

const isBlank = (value: unknown): boolean =>
  value === undefined || (typeof value === 'string' && normalizeTypedValue(value) === '')

interface TextOptions {
  minLength?: number
  maxLength: number
  isMultiline?: boolean
  requiredMessage?: string
}

/** Creates a schema that trims text, removes invisible characters, normalizes whitespace and checks the length. */
export const createTextSchema = ({
  minLength = 0,
  maxLength,
  isMultiline = false,
  requiredMessage = 'Enter some text.',
}: TextOptions): z.ZodString =>
  z
    .string(requiredMessage)
    .overwrite((text) => (isBlank(text) ? '' : removeInvisibleCharacters(text)))
    .normalize()
    .trim()
    .overwrite(isMultiline ? normalizeLineEndings : collapseWhitespace)
    .refine((text) => !text.includes('\0'), 'This contains a hidden character that can’t be saved. Type it again.')
    .refine((text) => countCodePoints(text) >= minLength, requiredMessage)
    .refine((text) => countCodePoints(text) <= maxLength, `Use ${formatNumber(maxLength)} characters or fewer.`)

/** Wraps `schema` so that an absent, null or blank value parses as null. */
export const makeOptional = <Output, Input>(
  schema: z.ZodType<Output, Input>,
): z.ZodDefault<z.ZodType<Output | null, Input | null>> =>
  z.preprocess((value: Input | null) => (isBlank(value) ? null : value), schema.nullable()).default(null)

/** Creates a schema for optional multiline text, which parses as an empty string when absent. */
export const createNotesSchema = (maxLength: number): z.ZodDefault<z.ZodType<string, string | null>> =>
  z.preprocess((value: string | null) => value ?? '', createTextSchema({ maxLength, isMultiline: true })).default('')
