import { MAX_RECEIPT_PHOTOS } from '@teledial/domain'
import { check, integer, pgTable, unique, uuid } from 'drizzle-orm/pg-core'
import { isBetween } from './columns'
import { serviceRecords } from './ServiceRecord'
import { uploads } from './Upload'

export const receiptPhotos = pgTable(
  'receipt_photos',
  {
    storageKey: uuid()
      .primaryKey()
      .references(() => uploads.storageKey, { onDelete: 'cascade' }),
    serviceRecordId: uuid()
      .notNull()
      .references(() => serviceRecords.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
  },
  (table) => [
    unique('receipt_photos_position_unique').on(table.serviceRecordId, table.position),
    check('receipt_photos_position_range', isBetween(table.position, 0, MAX_RECEIPT_PHOTOS - 1)),
  ],
)
