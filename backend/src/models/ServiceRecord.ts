import { MAX_COST_PENCE, MAX_MILEAGE, MAX_NOTES_LENGTH, WORK_TYPES } from '@teledial/domain'
import { sql } from 'drizzle-orm'
import { check, date, index, integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { cars } from './Car'
import { hasLengthBetween, isBetween, TIMESTAMP_OPTIONS } from './columns'

export const workTypeEnum = pgEnum('work_type', WORK_TYPES)

export const serviceRecords = pgTable(
  'service_records',
  {
    id: uuid().primaryKey().defaultRandom(),
    carId: uuid()
      .notNull()
      .references(() => cars.id, { onDelete: 'cascade' }),
    serviceDate: date().notNull(),
    workTypes: workTypeEnum().array().notNull(),
    mileage: integer(),
    garageName: text(),
    costPence: integer(),
    notes: text().notNull().default(''),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [
    index().on(table.carId, table.serviceDate),
    check('service_records_has_work_type', sql`cardinality(${table.workTypes}) > 0`),
    check('service_records_mileage_range', isBetween(table.mileage, 0, MAX_MILEAGE)),
    check('service_records_cost_range', isBetween(table.costPence, 0, MAX_COST_PENCE)),
    check('service_records_notes_length', hasLengthBetween(table.notes, 0, MAX_NOTES_LENGTH)),
  ],
)
