import { MAX_CAR_PHOTOS } from '@teledial/domain'
import { check, integer, pgTable, unique, uuid } from 'drizzle-orm/pg-core'
import { cars } from './Car'
import { isBetween } from './columns'
import { uploads } from './Upload'

export const carPhotos = pgTable(
  'car_photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    carId: uuid()
      .notNull()
      .references(() => cars.id, { onDelete: 'cascade' }),
    storageKey: uuid()
      .notNull()
      .unique('car_photos_storage_key_unique')
      .references(() => uploads.storageKey, { onDelete: 'cascade' }),
    position: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
  },
  (table) => [
    unique('car_photos_position_unique').on(table.carId, table.position),
    check('car_photos_position_range', isBetween(table.position, 0, MAX_CAR_PHOTOS - 1)),
  ],
)
