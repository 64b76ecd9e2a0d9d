import { type SQL, sql } from 'drizzle-orm'
import type { AnyPgColumn } from 'drizzle-orm/pg-core'

/** Builds an aggregate that yields a JSON array, sorted by `orderColumn`, of objects keyed like `columns`. */
export const aggregateAsJson = (columns: Record<string, AnyPgColumn>, orderColumn: AnyPgColumn): SQL => {
  const pairs = Object.entries(columns).map(([key, column]) => sql`${sql.raw(`'${key}'`)}, ${column}`)
  return sql`coalesce(json_agg(json_build_object(${sql.join(pairs, sql`, `)}) order by ${orderColumn}), '[]')`
}
