import { z } from 'zod'

// Digits, optionally grouped in threes, and at most two decimals. "25.000" is ambiguous, so it does not match.
const TYPED_NUMBER_PATTERN = /^-?(\d+|\d{1,3}([,\s]\d{3})+)(\.\d{1,2})?$/

export const POUND_SIGN_PATTERN = /£\s*/

/** Parses a number as people type it, ignoring `unitPattern`; returns NaN when the text is not one. */
export const parseTypedNumber = (text: string, unitPattern?: RegExp): number => {
  const digits = (unitPattern ? text.replace(unitPattern, '') : text).normalize('NFKC').trim()
  return TYPED_NUMBER_PATTERN.test(digits) ? Number(digits.replace(/[,\s]/g, '')) : NaN
}

interface IntegerOptions {
  min: number
  max: number
  unitPattern?: RegExp
  formatMessage: string
  rangeMessage: string
}

export type IntegerSchema = z.ZodType<number, number | string>

/** Creates a schema for an integer given as a number or as typed text. */
export const createIntegerSchema = ({
  min,
  max,
  unitPattern,
  formatMessage,
  rangeMessage,
}: IntegerOptions): IntegerSchema =>
  z.preprocess(
    (value: number | string) => (typeof value === 'string' ? parseTypedNumber(value, unitPattern) : value),
    z.number(formatMessage).min(min, rangeMessage).max(max, rangeMessage).int(formatMessage),
  )
