import { PUSH_PLATFORMS } from '@teledial/domain'
import { index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { TIMESTAMP_OPTIONS } from './columns'
import { profiles } from './Profile'
import { sessions } from './Session'

export const pushPlatformEnum = pgEnum('push_platform', PUSH_PLATFORMS)

export const pushTokens = pgTable(
  'push_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    sessionId: uuid()
      .notNull()
      .unique('push_tokens_session_id_unique')
      .references(() => sessions.id, { onDelete: 'cascade' }),
    token: text().notNull().unique(),
    platform: pushPlatformEnum().notNull(),
    updatedAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [index().on(table.profileId)],
)
