const numberFormat = new Intl.NumberFormat('en-GB')
const twoDecimalFormat = new Intl.NumberFormat('en-GB', { minimumFractionDigits: 2 })

/** Formats 25000 as "25,000". */
export const formatNumber = (value: number): string => numberFormat.format(value)

/** Formats 25000 as "£25,000". */
export const formatPounds = (pounds: number): string => `£${formatNumber(pounds)}`

/** Formats 125050 as "£1,250.50". */
export const formatPence = (pence: number): string => `£${twoDecimalFormat.format(pence / 100)}`

/** Formats an inclusive range as "1987–1991", or as one year when both ends are equal. */
export const formatYearRange = ({ yearFrom, yearTo }: { yearFrom: number; yearTo: number }): string =>
  yearFrom === yearTo ? String(yearFrom) : `${yearFrom}–${yearTo}`

/** Formats a car's title, such as "1989 928 S4". */
export const formatCarTitle = ({ year, modelName }: { year: number; modelName: string }): string =>
  `${year} ${modelName}`
