import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { authUsers } from './AuthUser'
import { TIMESTAMP_OPTIONS } from './columns'

export const passkeyChallenges = pgTable('passkey_challenges', {
  challenge: text().primaryKey(),
  /** Set for a registration challenge; null for a sign-in challenge. */
  authUserId: uuid().references(() => authUsers.id, { onDelete: 'cascade' }),
  expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
})
