import { type SQL, sql } from 'drizzle-orm'

type TimeUnit = 'minutes' | 'hours' | 'days'

/** The database's clock, which every server instance shares. */
export const NOW = sql`now()`

/** Builds an SQL expression for the time `amount` units from now. */
export const addToNow = (amount: number, unit: TimeUnit): SQL => sql`now() + ${`${amount} ${unit}`}::interval`

/** Builds an SQL expression for the time `amount` units ago. */
export const subtractFromNow = (amount: number, unit: TimeUnit): SQL => addToNow(-amount, unit)
