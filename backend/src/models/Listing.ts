import {
  CONTACT_METHODS,
  LISTING_STATUSES,
  MAX_LISTING_DESCRIPTION_LENGTH,
  MAX_PRICE_GBP,
  MIN_PRICE_GBP,
} from '@teledial/domain'
import { sql } from 'drizzle-orm'
import { check, index, integer, pgEnum, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { cars } from './Car'
import { hasLengthBetween, isBetween, isNotBlank, TIMESTAMP_OPTIONS } from './columns'

export const listingStatusEnum = pgEnum('listing_status', LISTING_STATUSES)
export const contactMethodEnum = pgEnum('contact_method', CONTACT_METHODS)

export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey().defaultRandom(),
    carId: uuid()
      .notNull()
      .references(() => cars.id, { onDelete: 'cascade' }),
    status: listingStatusEnum().notNull().default('draft'),
    priceGbp: integer().notNull(),
    locationArea: text().notNull(),
    contactMethod: contactMethodEnum().notNull(),
    contactValue: text().notNull(),
    description: text().notNull().default(''),
    publishedAt: timestamp(TIMESTAMP_OPTIONS),
    endsAt: timestamp(TIMESTAMP_OPTIONS),
    announcedAt: timestamp(TIMESTAMP_OPTIONS),
    reminderSentAt: timestamp(TIMESTAMP_OPTIONS),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('listings_one_open_per_car')
      .on(table.carId)
      .where(sql`${table.status} in ('draft', 'active')`),
    index().on(table.carId, table.createdAt),
    check('listings_price_range', isBetween(table.priceGbp, MIN_PRICE_GBP, MAX_PRICE_GBP)),
    check('listings_text_not_blank', isNotBlank(table.locationArea, table.contactValue)),
    check('listings_description_length', hasLengthBetween(table.description, 0, MAX_LISTING_DESCRIPTION_LENGTH)),
    check(
      'listings_active_has_dates',
      sql`${table.status} <> 'active' or (${table.publishedAt} is not null and ${table.endsAt} is not null)`,
    ),
  ],
)

export type ListingRow = typeof listings.$inferSelect
