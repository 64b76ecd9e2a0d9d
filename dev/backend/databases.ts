import { randomUUID } from 'node:crypto'
import { describeError } from '@teledial/backend/src/utils/errors'
import { Client, escapeIdentifier } from 'pg'

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/teledial_dev'

interface TemporaryDatabase {
  url: string
  dropDatabase: () => Promise<void>
}

const buildDatabaseUrl = (databaseName: string): string => {
  const url = new URL(DEV_DATABASE_URL)
  url.pathname = databaseName
  return url.href
}

/** Runs one statement in the server's maintenance database and returns its row count. */
const runServerStatement = async (statement: string, values: string[] = []): Promise<number | null> => {
  const client = new Client({ connectionString: buildDatabaseUrl('postgres'), connectionTimeoutMillis: 10_000 })
  await client.connect().catch((error: unknown) => {
    const { host } = new URL(DEV_DATABASE_URL)
    throw new Error(`Cannot connect to PostgreSQL at ${host}. Start it or set DATABASE_URL: ${describeError(error)}`)
  })
  try {
    return (await client.query(statement, values)).rowCount
  } finally {
    await client.end()
  }
}

/** Creates the database that DATABASE_URL names, unless it exists. */
export const ensureDevDatabase = async (): Promise<void> => {
  const databaseName = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1))
  if ((await runServerStatement('select from pg_database where datname = $1', [databaseName])) === 0) {
    await runServerStatement(`create database ${escapeIdentifier(databaseName)} encoding 'UTF8' template template0`)
  }
}

/** Creates an empty database with a random name on the server that DATABASE_URL names. */
export const createTemporaryDatabase = async (): Promise<TemporaryDatabase> => {
  const databaseName = `teledial_temporary_${randomUUID().replaceAll('-', '')}`
  await runServerStatement(`create database ${databaseName} encoding 'UTF8' template template0`)
  return {
    url: buildDatabaseUrl(databaseName),
    dropDatabase: async () => {
      await runServerStatement(`drop database ${databaseName} with (force)`)
    },
  }
}
