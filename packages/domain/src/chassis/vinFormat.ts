import { includesYear } from '../catalogue'
import { KNOWN_MODELS, type SalesRegion } from '../knownModels'
import {
  type ChassisDecoding,
  completeDecoding,
  createInvalidResult,
  createOtherTypeResult,
  REST_OF_WORLD_MARKET,
} from './decoding'
import { listVinNotes } from './vinNotes'

const FIRST_MODEL_YEAR = 1981
const YEAR_LETTERS = 'BCDEFGHJKLMNPRS'
const S_SERIES_DIGITS = ['4', '6']

const MARKETS: Record<SalesRegion, string> = { restOfWorld: REST_OF_WORLD_MARKET, northAmerica: 'North America' }

const findRegion = (vin: string): SalesRegion | null => {
  if (vin.startsWith('WP0ZZZ92Z')) {
    return 'restOfWorld'
  }
  return /^WP0[A-Y]{2}\d92[\dX]/.test(vin) ? 'northAmerica' : null
}

const listPossibleModelSlugs = (region: SalesRegion, modelYear: number, seriesDigit: string): string[] => {
  const models = KNOWN_MODELS.filter((model) => model.regions.includes(region) && includesYear(model, modelYear))
  const slugs = models.map(({ slug }) => slug)
  // The 928 and the 928 S are the only concurrent models that the series digit separates.
  if (slugs.includes('928') && slugs.includes('928-s')) {
    return S_SERIES_DIGITS.includes(seriesDigit) ? ['928-s'] : ['928']
  }
  return slugs
}

/** Decodes a normalized 17-character VIN of model years 1981 to 1995. */
export const decodeVin = (vin: string): ChassisDecoding => {
  // WP0 ZZZ 92 Z J S 8 4 9999: maker, market, start of type, check digit, year, plant, end of type, series, serial.
  const typeCode = vin.slice(6, 8) + vin.charAt(11)
  const region = findRegion(vin)
  const yearIndex = YEAR_LETTERS.indexOf(vin.charAt(9))
  const seriesDigit = vin.charAt(12)

  if (!vin.startsWith('WP0')) {
    return { status: 'not928', message: 'This is not a 928’s number: one with 17 characters starts with WP0.' }
  }
  if (!/^\d{3}$/.test(typeCode)) {
    return createInvalidResult('The 7th, 8th and 12th characters give the type, and should read 928.')
  }
  if (typeCode !== '928') {
    return createOtherTypeResult(typeCode)
  }
  if (!region) {
    return createInvalidResult(
      'The 4th to 9th characters don’t match any market. On a UK or European car they read ZZZ92Z.',
    )
  }
  if (yearIndex === -1) {
    return createInvalidResult('The 10th character is the model year, and should be a letter from B to S.')
  }
  if (vin.charAt(10) !== 'S') {
    return createInvalidResult('The 11th character is the factory, and should be S for Stuttgart.')
  }
  if (!/^\d$/.test(seriesDigit)) {
    return createInvalidResult('The 13th character gives the series, and should be a digit.')
  }

  const modelYear = FIRST_MODEL_YEAR + yearIndex
  return completeDecoding({
    chassisNo: vin,
    modelYear,
    market: MARKETS[region],
    possibleModelSlugs: listPossibleModelSlugs(region, modelYear, seriesDigit),
    notes: listVinNotes(vin, region, modelYear),
  })
}
