import { createIntegerSchema, type IntegerSchema } from './numberFields'
import { normalizeTypedCode } from './typedText'

export const TRANSMISSIONS = ['manual', 'auto'] as const
export type Transmission = (typeof TRANSMISSIONS)[number]

export const HERO_IMAGE_KEYS = ['body-928', 'body-s', 'body-s4', 'body-gts'] as const
export type HeroImageKey = (typeof HERO_IMAGE_KEYS)[number]

/** An inclusive range of model years. */
export interface YearRange {
  yearFrom: number
  yearTo: number
}

export interface ModelColour {
  id: string
  modelId: string
  name: string
  paintCode: string | null
  hex: string
}

export interface PerformanceRecord extends YearRange {
  id: string
  modelId: string
  transmission: Transmission | null
  zeroTo60s: number | null
  zeroTo62s: number | null
  topSpeedMph: number | null
  powerBhp: number | null
  torqueLbft: number | null
  market: string
  source: string
}

export interface Model extends YearRange {
  id: string
  slug: string
  name: string
  market: string
  bodyStyle: string
  engine: string
  engineCodes: string[]
  displacementCc: number
  boreMm: number | null
  strokeMm: number | null
  compressionRatio: number | null
  fuelSystem: string | null
  powerBhp: number
  powerPs: number | null
  powerRpm: number | null
  torqueLbft: number | null
  torqueNm: number | null
  torqueRpm: number | null
  transmissionOptions: string[]
  kerbWeightKg: number | null
  kerbWeightAutoKg: number | null
  lengthMm: number | null
  widthMm: number | null
  heightMm: number | null
  wheelbaseMm: number | null
  fuelTankLitres: number | null
  tyresFront: string | null
  tyresRear: string | null
  productionCount: number | null
  notes: string[]
  heroImageKey: HeroImageKey
  heroColourHex: string
  sortOrder: number
  colours: ModelColour[]
  performanceRecords: PerformanceRecord[]
  carCount: number
}

/** Returns whether `year` is inside the inclusive range. */
export const includesYear = ({ yearFrom, yearTo }: YearRange, year: number): boolean =>
  yearFrom <= year && year <= yearTo

/** Lists every year of the inclusive range in ascending order. */
export const listYears = ({ yearFrom, yearTo }: YearRange): number[] =>
  Array.from({ length: yearTo - yearFrom + 1 }, (_, offset) => yearFrom + offset)

const YEAR_FORMAT_MESSAGE = 'Enter the year as four digits, like 1989.'

export const yearSchema = createIntegerSchema({
  min: 1000,
  max: 9999,
  formatMessage: YEAR_FORMAT_MESSAGE,
  rangeMessage: YEAR_FORMAT_MESSAGE,
})

/** Creates a schema that accepts only the model years of `model`. */
export const createModelYearSchema = ({ name, yearFrom, yearTo }: YearRange & { name: string }): IntegerSchema =>
  createIntegerSchema({
    min: yearFrom,
    max: yearTo,
    formatMessage: YEAR_FORMAT_MESSAGE,
    rangeMessage:
      yearFrom === yearTo
        ? `The ${name} was only made for ${yearFrom}.`
        : `Enter a year from ${yearFrom} to ${yearTo} for the ${name}.`,
  })

const compareSpecificity = (first: PerformanceRecord, second: PerformanceRecord): number =>
  Number(first.transmission === null) - Number(second.transmission === null) ||
  first.yearTo - first.yearFrom - (second.yearTo - second.yearFrom)

/** Finds the record that matches `car`, preferring an exact transmission and then the narrowest year range. */
export const findPerformanceRecord = (
  records: PerformanceRecord[],
  car: { modelId: string; year: number; transmission: Transmission | null },
): PerformanceRecord | null => {
  const matches = records.filter(
    (record) =>
      record.modelId === car.modelId &&
      includesYear(record, car.year) &&
      (record.transmission === null || record.transmission === car.transmission),
  )
  return matches.sort(compareSpecificity)[0] ?? null
}

// A decimal point is the only punctuation that is kept.
const normalizeModelName = (name: string): string =>
  normalizeTypedCode(name)
    .toLowerCase()
    .replace(/[()]|\.(?!\d)/g, '')

/** Filters models by name, ignoring case, spaces, punctuation and the word "Porsche". */
export const searchModels = <Item extends { name: string }>(models: Item[], searchText: string): Item[] => {
  const searchTerm = normalizeModelName(searchText).replace('porsche', '')
  if (searchTerm === '') {
    return models
  }

  const matches = models.filter((model) => normalizeModelName(model.name).includes(searchTerm))
  // "S4" also matches the start of "S 4.7", so a match that ends at a decimal point counts only if no other exists.
  const preferredMatches = matches.filter((model) => !normalizeModelName(model.name).includes(`${searchTerm}.`))
  return preferredMatches.length > 0 ? preferredMatches : matches
}
