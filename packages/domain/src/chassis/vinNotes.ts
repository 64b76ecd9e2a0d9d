import type { SalesRegion } from '../knownModels'
import { hasValidCheckDigit } from './checkDigit'
import { getSerialNumber } from './decoding'

const LAST_1986_SERIAL_WITH_EARLY_BRAKES = 937
const FIRST_1986_SERIAL_WITH_S4_BRAKES = 1001

const describeNorthAmerican1986Serial = (serialNumber: number): string => {
  if (serialNumber >= FIRST_1986_SERIAL_WITH_S4_BRAKES) {
    return 'From serial number 1001, North American cars of 1986 have the S4’s brakes and suspension.'
  }
  if (serialNumber <= LAST_1986_SERIAL_WITH_EARLY_BRAKES) {
    return 'This car comes before serial number 1001, when North American cars gained the S4’s brakes and suspension.'
  }
  return 'North American serial numbers 0938 to 1000 weren’t built for 1986. Check the number against the car.'
}

/** Lists the user-facing facts that are particular to a 17-character VIN. */
export const listVinNotes = (vin: string, region: SalesRegion, modelYear: number): string[] => {
  if (region === 'restOfWorld') {
    return modelYear === 1986
      ? ['A 1986 car from outside the UK may instead be the 5.0-litre S with a catalyst, sold in a few markets.']
      : []
  }

  const notes: string[] = []
  if (!hasValidCheckDigit(vin)) {
    notes.push('The 9th character is a check digit, and it doesn’t agree with the rest. Look for a typing mistake.')
  }
  if (modelYear === 1986) {
    notes.push(describeNorthAmerican1986Serial(Number(getSerialNumber(vin))))
  }
  if (modelYear === 1993) {
    notes.push('A GTS sold in the USA in early 1992 also carries the letter for 1993.')
  }
  return notes
}
