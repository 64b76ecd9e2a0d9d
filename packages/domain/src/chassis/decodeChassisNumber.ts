import { normalizeTypedCode } from '../typedText'
import { type ChassisDecoding, createInvalidResult } from './decoding'
import { decodeShortNumber } from './shortFormats'
import { decodeVin } from './vinFormat'

const SHORT_NUMBER_LENGTH = 10
const VIN_LENGTH = 17

/** Decodes a typed or pasted chassis number in any of the 928's three formats. */
export const decodeChassisNumber = (text: string): ChassisDecoding => {
  // No format uses the letter O, so it always stands for a zero.
  const chassisNo = normalizeTypedCode(text).toUpperCase().replace(/O/g, '0')

  if (chassisNo === '') {
    return createInvalidResult('Enter a chassis number, like WP0ZZZ92ZJS849999.')
  }
  if (/[^A-Z\d]/.test(chassisNo)) {
    return createInvalidResult('A chassis number has only letters and digits. Remove any other characters.')
  }
  if (chassisNo.length !== SHORT_NUMBER_LENGTH && chassisNo.length !== VIN_LENGTH) {
    return createInvalidResult(
      `A 928’s chassis number has 17 characters, or 10 up to 1980. This one has ${chassisNo.length}.`,
    )
  }
  if (/[IQ]/.test(chassisNo)) {
    return createInvalidResult('A chassis number never has the letter I or Q. It may be a 1 or a 0.')
  }
  return chassisNo.length === VIN_LENGTH ? decodeVin(chassisNo) : decodeShortNumber(chassisNo)
}

/** Returns the model year of `chassisNo` when it decodes and differs from `year`, and null otherwise. */
export const findChassisYearMismatch = (chassisNo: string, year: number): number | null => {
  const decoding = decodeChassisNumber(chassisNo)
  return decoding.status === 'decoded' && decoding.modelYear !== year ? decoding.modelYear : null
}
