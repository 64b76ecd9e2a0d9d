import { check, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { isHexColour, isNotBlank } from './columns'
import { models } from './Model'

export const modelColours = pgTable(
  'model_colours',
  {
    id: uuid().primaryKey().defaultRandom(),
    modelId: uuid()
      .notNull()
      .references(() => models.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    paintCode: text(),
    hex: text().notNull(),
  },
  (table) => [
    // The target of the foreign key that ties a car's colour to its model.
    unique('model_colours_model_id_id_unique').on(table.modelId, table.id),
    unique('model_colours_name_unique').on(table.modelId, table.name, table.paintCode),
    check('model_colours_name_not_blank', isNotBlank(table.name)),
    check('model_colours_hex_format', isHexColour(table.hex)),
  ],
)
