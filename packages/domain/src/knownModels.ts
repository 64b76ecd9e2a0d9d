import type { YearRange } from './catalogue'

export type SalesRegion = 'restOfWorld' | 'northAmerica'

interface KnownModel extends YearRange {
  slug: string
  regions: SalesRegion[]
  isManualOnly?: boolean
}

const ALL_REGIONS: SalesRegion[] = ['restOfWorld', 'northAmerica']

/** The catalogue facts that the checklist and the decoder need, bundled so that both work before any download. */
export const KNOWN_MODELS: KnownModel[] = [
  { slug: '928', yearFrom: 1978, yearTo: 1982, regions: ALL_REGIONS },
  { slug: '928-s', yearFrom: 1980, yearTo: 1983, regions: ['restOfWorld'] },
  { slug: '928-s2', yearFrom: 1984, yearTo: 1986, regions: ['restOfWorld'] },
  { slug: '928-s-us-4-7', yearFrom: 1983, yearTo: 1984, regions: ['northAmerica'] },
  { slug: '928-s-us-5-0', yearFrom: 1985, yearTo: 1986, regions: ['northAmerica'] },
  { slug: '928-s4', yearFrom: 1987, yearTo: 1991, regions: ALL_REGIONS },
  { slug: '928-s4-club-sport', yearFrom: 1988, yearTo: 1989, regions: ALL_REGIONS, isManualOnly: true },
  { slug: '928-s4-se', yearFrom: 1988, yearTo: 1988, regions: ['restOfWorld'], isManualOnly: true },
  { slug: '928-gt', yearFrom: 1989, yearTo: 1991, regions: ALL_REGIONS, isManualOnly: true },
  { slug: '928-gts', yearFrom: 1992, yearTo: 1995, regions: ALL_REGIONS },
]
