import { index, integer, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core'
import { TIMESTAMP_OPTIONS } from './columns'
import { profiles } from './Profile'

/** A stored photo. Its owner can attach it to one car or one service record. */
export const uploads = pgTable(
  'uploads',
  {
    storageKey: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [index().on(table.ownerId)],
)
