import { z } from 'zod'
import { normalizeTypedValue } from './typedText'

// Digits, optionally grouped in threes, and at most two decimals. "25.000" is ambiguous, so it does not match.
const TYPED_NUMBER_PATTERN = /^-?(\d*|[1-9]\d{0,2}([,\s]\s*\d{3})+)(\.\d{0,2})?$/

// Only before or after the digits, so that "12£50" is not read as 1250.
export const POUND_SIGN_PATTERN = /(?<=^-?)£\s*|£$/

/** Parses a number as people type it, ignoring `unitPattern`; returns NaN when the text is not one. */
export const parseTypedNumber = (text: string, unitPattern?: RegExp): number => {
  const value = normalizeTypedValue(text)
  const digits = unitPattern ? value.replace(unitPattern, '').trim() : value
  return TYPED_NUMBER_PATTERN.test(digits) ? parseFloat(digits.replace(/[,\s]/g, '')) : NaN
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
