import { check, index, integer, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { isNotBlank, isPositive, isYearRange, transmissionEnum } from './columns'
import { models } from './Model'

export const performanceRecords = pgTable(
  'performance_records',
  {
    id: uuid().primaryKey().defaultRandom(),
    modelId: uuid()
      .notNull()
      .references(() => models.id, { onDelete: 'cascade' }),
    yearFrom: integer().notNull(),
    yearTo: integer().notNull(),
    transmission: transmissionEnum(),
    zeroTo60s: numeric('zero_to_60_s', { mode: 'number' }),
    zeroTo62s: numeric('zero_to_62_s', { mode: 'number' }),
    topSpeedMph: integer(),
    powerBhp: integer(),
    torqueLbft: integer(),
    market: text().notNull().default('Europe'),
    source: text().notNull(),
  },
  (table) => [
    index().on(table.modelId),
    check('performance_records_year_range', isYearRange(table)),
    check('performance_records_text_not_blank', isNotBlank(table.market, table.source)),
    check(
      'performance_records_figures_positive',
      isPositive(table.zeroTo60s, table.zeroTo62s, table.topSpeedMph, table.powerBhp, table.torqueLbft),
    ),
  ],
)
