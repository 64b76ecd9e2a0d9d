import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import { Pool } from 'pg'
import type { Logger } from 'winston'
import { describeError } from './errors'

const CONNECTION_TIMEOUT_MS = 5000

export type Database = NodePgDatabase & { $client: Pool }
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0]
/** Either the pool or a transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>

/** Creates a connection pool for `databaseUrl`; connections open on first use. */
export const connectDatabase = (databaseUrl: string, logger: Logger): Database => {
  const pool = new Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS })
  // Without these listeners a lost connection is an uncaught exception that ends the process.
  const logConnectionError = (error: Error): void => {
    logger.warn(`Database connection lost: ${describeError(error)}`)
  }
  pool.on('error', logConnectionError)
  pool.on('connect', (client) => client.on('error', logConnectionError))
  return drizzle(pool, { casing: 'snake_case' })
}
