import { sql } from 'drizzle-orm'
import { check, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { isNotBlank, TIMESTAMP_OPTIONS } from './columns'

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().defaultRandom(),
    title: text().notNull(),
    description: text().notNull().default(''),
    startsAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    endsAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    venueName: text().notNull(),
    town: text().notNull(),
    postcodeArea: text().notNull(),
    announcedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [
    index().on(table.endsAt),
    check('events_text_not_blank', isNotBlank(table.title, table.venueName, table.town, table.postcodeArea)),
    check('events_ends_after_start', sql`${table.endsAt} > ${table.startsAt}`),
    check('events_times_finite', sql`isfinite(${table.startsAt}) and isfinite(${table.endsAt})`),
  ],
)
