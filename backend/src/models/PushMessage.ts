import type { PushData } from '@teledial/domain'
import { jsonb, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core'
import { TIMESTAMP_OPTIONS } from './columns'
import { pushTokens } from './PushToken'

/** A notification for one device. An acknowledged row stays until it expires, so a retried job cannot resend it. */
export const pushMessages = pgTable(
  'push_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    pushTokenId: uuid()
      .notNull()
      .references(() => pushTokens.id, { onDelete: 'cascade' }),
    /** The id of the announced event or listing. */
    subjectId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    data: jsonb().$type<PushData>().notNull(),
    acknowledgedAt: timestamp(TIMESTAMP_OPTIONS),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [unique('push_messages_one_per_subject').on(table.pushTokenId, table.subjectId)],
)
