import type { Database } from './database'

const queriesByDatabase = new WeakMap<Database, Map<string, unknown>>()

/** Returns the prepared statement called `name`, calling `buildQuery` only on first use. */
export const getPreparedQuery = <Query>(
  db: Database,
  name: string,
  buildQuery: () => { prepare: (name: string) => Query },
): Query => {
  const queries = queriesByDatabase.get(db) ?? new Map<string, unknown>()
  if (!queries.has(name)) {
    queries.set(name, buildQuery().prepare(name))
    queriesByDatabase.set(db, queries)
  }
  return queries.get(name) as Query
}
