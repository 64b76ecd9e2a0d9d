import {
  type ChassisDecoding,
  completeDecoding,
  createInvalidResult,
  createOtherTypeResult,
  REST_OF_WORLD_MARKET,
} from './decoding'

const MODEL_YEARS_BY_DIGIT: Record<string, number> = { 8: 1978, 9: 1979 }

const MARKETS_BY_CODE: Record<string, string> = { 10: REST_OF_WORLD_MARKET, 20: 'USA or Japan' }

const VARIANTS_BY_CODE: Record<string, { market: string; modelSlug: string }> = {
  0: { market: REST_OF_WORLD_MARKET, modelSlug: '928' },
  1: { market: 'USA', modelSlug: '928' },
  2: { market: REST_OF_WORLD_MARKET, modelSlug: '928-s' },
}

// 928 9 10 9999: type, model year, market and body, serial number.
const decode1978Format = (chassisNo: string): ChassisDecoding => {
  const typeCode = chassisNo.slice(0, 3)
  const modelYear = MODEL_YEARS_BY_DIGIT[chassisNo.charAt(3)]
  const market = MARKETS_BY_CODE[chassisNo.slice(4, 6)]

  if (typeCode !== '928') {
    return createOtherTypeResult(typeCode)
  }
  if (!modelYear) {
    return createInvalidResult('The 4th character is the model year, and should be 8 for 1978 or 9 for 1979.')
  }
  if (!market) {
    return createInvalidResult('The 5th and 6th characters give the market and body, and should be 10 or 20.')
  }
  return completeDecoding({ chassisNo, modelYear, market, possibleModelSlugs: ['928'], notes: [] })
}

// 92 A 0 8 2 9999: start of type, model year, plant, end of type, variant, serial number.
const decode1980Format = (chassisNo: string): ChassisDecoding => {
  const typeCode = chassisNo.slice(0, 2) + chassisNo.charAt(4)
  const variant = VARIANTS_BY_CODE[chassisNo.charAt(5)]

  if (!/^\d{3}$/.test(typeCode)) {
    return createInvalidResult('The 5th character should be a digit: 8 on a 928.')
  }
  if (typeCode !== '928') {
    return createOtherTypeResult(typeCode)
  }
  if (chassisNo.charAt(3) !== '0') {
    return createInvalidResult('The 4th character is the factory, and should be 0 for Stuttgart.')
  }
  if (!variant) {
    return createInvalidResult('The 6th character gives the version, and should be 0, 1 or 2.')
  }
  const { market, modelSlug } = variant
  return completeDecoding({ chassisNo, modelYear: 1980, market, possibleModelSlugs: [modelSlug], notes: [] })
}

/** Decodes a normalized ten-character number of model years 1978 to 1980. */
export const decodeShortNumber = (chassisNo: string): ChassisDecoding => {
  if (/^9\d\d/.test(chassisNo)) {
    return decode1978Format(chassisNo)
  }
  if (/^9\dA/.test(chassisNo)) {
    return decode1980Format(chassisNo)
  }
  return createInvalidResult('A 928’s 10-character number starts with 928 or 92A. One that starts with WP0 has 17.')
}
