import { sql } from 'drizzle-orm'
import { check, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { hasLengthBetween, TIMESTAMP_OPTIONS } from './columns'

export const adverts = pgTable(
  'adverts',
  {
    id: uuid().primaryKey().defaultRandom(),
    sponsorName: text().notNull(),
    headline: text().notNull(),
    linkUrl: text().notNull(),
    startsAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
    endsAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [
    check('adverts_sponsor_name_length', hasLengthBetween(table.sponsorName, 1, 40)),
    check('adverts_headline_length', hasLengthBetween(table.headline, 1, 60)),
    check('adverts_link_url_https', sql`${table.linkUrl} ~ '^https://[^[:space:]]+$'`),
    check('adverts_ends_after_start', sql`${table.endsAt} > ${table.startsAt}`),
  ],
)
