import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'

type TimeUnit = 'minutes' | 'hours' | 'days'

/** The database's clock, which every server instance shares. */
export const NOW = sql`now()`

/** Builds an SQL expression for the time `amount` units from now. */
export const addToNow = (amount: number, unit: TimeUnit): SQL => sql`now() + ${`${amount} ${unit}`}::interval`

/** Builds an SQL expression for the time `amount` units ago. */
export const subtractFromNow = (amount: number, unit: TimeUnit): SQL => addToNow(-amount, unit)

/** Builds an SQL expression that formats `time` as `Date.toISOString` does. */
export const formatAsIsoTime = (time: SQLWrapper): SQL<string> =>
  sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
