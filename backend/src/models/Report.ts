import { MAX_REPORT_REASON_LENGTH } from '@teledial/domain'
import { check, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core'
import { cars } from './Car'
import { hasLengthBetween, TIMESTAMP_OPTIONS } from './columns'
import { profiles } from './Profile'

/** A report outlives its car, so that an editor can still act against the car's owner. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    carId: uuid().references(() => cars.id, { onDelete: 'set null' }),
    carOwnerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    reporterId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    reason: text().notNull(),
    mailedAt: timestamp(TIMESTAMP_OPTIONS),
    resolvedAt: timestamp(TIMESTAMP_OPTIONS),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [
    unique('reports_one_per_member').on(table.carId, table.reporterId),
    check('reports_reason_length', hasLengthBetween(table.reason, 1, MAX_REPORT_REASON_LENGTH)),
  ],
)
