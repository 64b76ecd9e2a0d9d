// A character's value is its index in this string, modulo 10; the dots are padding.
const CHARACTERS_BY_VALUE = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ'
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2]
const CHECK_DIGITS = '0123456789X'

/** Returns whether position 9 of a North American VIN agrees with its other characters. */
export const hasValidCheckDigit = (vin: string): boolean => {
  const weightedSum = POSITION_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (CHARACTERS_BY_VALUE.indexOf(vin.charAt(index)) % 10),
    0,
  )
  return vin.charAt(8) === CHECK_DIGITS.charAt(weightedSum % CHECK_DIGITS.length)
}
