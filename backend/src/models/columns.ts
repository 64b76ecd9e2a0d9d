import { TRANSMISSIONS } from '@teledial/domain'
import { type SQL, sql } from 'drizzle-orm'
import { type AnyPgColumn, pgEnum } from 'drizzle-orm/pg-core'

/** Options for every timestamp column. Millisecond precision survives a round trip through a JavaScript Date. */
export const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3 } as const

export const transmissionEnum = pgEnum('transmission', TRANSMISSIONS)

/** Builds the check expression `min <= column <= max`. */
export const isBetween = (column: AnyPgColumn | SQL, min: number, max: number): SQL =>
  sql`${column} between ${sql.raw(String(min))} and ${sql.raw(String(max))}`

/** Builds a check expression for the character count of `column`. */
export const hasLengthBetween = (column: AnyPgColumn, min: number, max: number): SQL =>
  isBetween(sql`char_length(${column})`, min, max)

/** Builds a check expression that requires a non-whitespace character in each of `columns`. */
export const isNotBlank = (...columns: AnyPgColumn[]): SQL =>
  sql.join(
    columns.map((column) => sql`btrim(${column}) <> ''`),
    sql` and `,
  )

/** Builds a check expression that requires each of `columns` to be positive or null. */
export const isPositive = (...columns: AnyPgColumn[]): SQL => sql`least(${sql.join(columns, sql`, `)}) > 0`

/** Builds a check expression for a colour in `#RRGGBB` form. */
export const isHexColour = (column: AnyPgColumn): SQL => sql`${column} ~ '^#[0-9A-Fa-f]{6}$'`

/** Builds a check expression for an ordered range inside the 928's years. */
export const isYearRange = ({ yearFrom, yearTo }: { yearFrom: AnyPgColumn; yearTo: AnyPgColumn }): SQL =>
  sql`1977 <= ${yearFrom} and ${yearFrom} <= ${yearTo} and ${yearTo} <= 1996`
