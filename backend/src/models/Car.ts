import { MAX_MILEAGE, MAX_NOTES_LENGTH } from '@teledial/domain'
import { sql } from 'drizzle-orm'
import { boolean, check, foreignKey, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { hasLengthBetween, isBetween, TIMESTAMP_OPTIONS, transmissionEnum } from './columns'
import { models } from './Model'
import { modelColours } from './ModelColour'
import { profiles } from './Profile'

/** A member's car. A trigger, created in the migrations, keeps `year` inside the model's years. */
export const cars = pgTable(
  'cars',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    modelId: uuid()
      .notNull()
      .references(() => models.id),
    year: integer().notNull(),
    transmission: transmissionEnum(),
    chassisNo: text(),
    colourId: uuid(),
    colourText: text(),
    mileage: integer(),
    notes: text().notNull().default(''),
    isPublic: boolean().notNull(),
    hidden: boolean().notNull().default(false),
    /** The active listing's price. A trigger copies it here, so that one index serves the gallery's sale filters. */
    listedPriceGbp: integer(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
    updatedAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => {
    const isInGallery = sql`${table.isPublic} and not ${table.hidden}`
    return [
      foreignKey({
        name: 'cars_colour_belongs_to_model',
        columns: [table.modelId, table.colourId],
        foreignColumns: [modelColours.modelId, modelColours.id],
      }),
      check('cars_single_colour', sql`${table.colourId} is null or ${table.colourText} is null`),
      check('cars_mileage_range', isBetween(table.mileage, 0, MAX_MILEAGE)),
      check('cars_notes_length', hasLengthBetween(table.notes, 0, MAX_NOTES_LENGTH)),
      index().on(table.ownerId),
      // Ascending on purpose: Drizzle's descending indexes are NULLS LAST, which ORDER BY ... DESC cannot use.
      index('cars_gallery_index').on(table.createdAt, table.id).where(isInGallery),
      index('cars_gallery_model_index').on(table.modelId, table.createdAt, table.id).where(isInGallery),
      index('cars_gallery_year_index').on(table.year, table.createdAt, table.id).where(isInGallery),
      index('cars_gallery_sale_index')
        .on(table.createdAt, table.id, table.modelId, table.year, table.transmission, table.listedPriceGbp)
        .where(sql`${isInGallery} and ${table.listedPriceGbp} is not null`),
    ]
  },
)

export type CarRow = typeof cars.$inferSelect
