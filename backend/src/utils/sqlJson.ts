import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'

/** Builds an expression that yields a JSON object keyed like `columns`. */
export const buildJsonObject = (columns: Record<string, SQLWrapper>): SQL => {
  const pairs = Object.entries(columns).map(([key, column]) => sql`${sql.raw(`'${key}'`)}, ${column}`)
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`
}

/** Builds an aggregate that yields a JSON array, sorted by `order`, of objects keyed like `columns`. */
export const aggregateAsJson = (columns: Record<string, SQLWrapper>, order: SQLWrapper): SQL =>
  sql`coalesce(json_agg(${buildJsonObject(columns)} order by ${order}), '[]')`
