import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { runMigrations } from 'graphile-worker'
import type { AppContext } from '../context'
import { MIGRATIONS_DIRECTORY } from '../paths'
import { connectDatabase } from '../utils/database'
import { describeError } from '../utils/errors'
import { createWorkerLogger } from '../utils/jobQueue'
import { seedArticles } from './seedArticles'
import { seedCatalogue } from './seedCatalogue'

const SETUP_LOCK_ID = 928

/** Migrates and seeds the database under an advisory lock, so that several servers can start at once. */
export const prepareDatabase = async ({ config, logger }: Pick<AppContext, 'config' | 'logger'>): Promise<void> => {
  // A migration, or the wait for another server's, may take longer than any request.
  const db = connectDatabase(config.DATABASE_URL, logger, { statement_timeout: 0, query_timeout: 0 })
  const lockClient = await db.$client.connect().catch((error: unknown) => {
    throw new Error(`Cannot connect to the database at DATABASE_URL: ${describeError(error)}`)
  })
  try {
    await lockClient.query('select pg_advisory_lock($1)', [SETUP_LOCK_ID])
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY })
    await runMigrations({ pgPool: db.$client, logger: createWorkerLogger(logger) })
    await seedCatalogue(db)
    await seedArticles(db)
  } finally {
    // Closing the connection releases its advisory lock.
    lockClient.release()
    await db.$client.end()
  }
}
