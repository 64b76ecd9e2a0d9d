import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { authUsers } from './AuthUser'
import { TIMESTAMP_OPTIONS } from './columns'

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    authUserId: uuid()
      .notNull()
      .references(() => authUsers.id, { onDelete: 'cascade' }),
    lastUsedAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [index().on(table.authUserId)],
)
