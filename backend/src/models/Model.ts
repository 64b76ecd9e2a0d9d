import { HERO_IMAGE_KEYS } from '@teledial/domain'
import { check, integer, numeric, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { isHexColour, isNotBlank, isPositive, isYearRange } from './columns'

export const heroImageKeyEnum = pgEnum('hero_image_key', HERO_IMAGE_KEYS)

export const models = pgTable(
  'models',
  {
    id: uuid().primaryKey().defaultRandom(),
    slug: text().notNull().unique(),
    name: text().notNull().unique(),
    yearFrom: integer().notNull(),
    yearTo: integer().notNull(),
    market: text().notNull(),
    bodyStyle: text().notNull(),
    engine: text().notNull(),
    engineCodes: text().array().notNull().default([]),
    displacementCc: integer().notNull(),
    boreMm: numeric({ mode: 'number' }),
    strokeMm: numeric({ mode: 'number' }),
    compressionRatio: numeric({ mode: 'number' }),
    fuelSystem: text(),
    powerBhp: integer().notNull(),
    powerPs: integer(),
    powerRpm: integer(),
    torqueLbft: integer(),
    torqueNm: integer(),
    torqueRpm: integer(),
    transmissionOptions: text().array().notNull(),
    kerbWeightKg: integer(),
    kerbWeightAutoKg: integer(),
    lengthMm: integer(),
    widthMm: integer(),
    heightMm: integer(),
    wheelbaseMm: integer(),
    fuelTankLitres: integer(),
    tyresFront: text(),
    tyresRear: text(),
    productionCount: integer(),
    notes: text().array().notNull().default([]),
    heroImageKey: heroImageKeyEnum().notNull(),
    heroColourHex: text().notNull().default('#C8171E'),
    sortOrder: integer().notNull(),
  },
  (table) => [
    check('models_text_not_blank', isNotBlank(table.slug, table.name, table.market, table.bodyStyle, table.engine)),
    check('models_year_range', isYearRange(table)),
    check('models_figures_positive', isPositive(table.displacementCc, table.powerBhp, table.torqueLbft)),
    check('models_hero_colour_hex_format', isHexColour(table.heroColourHex)),
  ],
)
