import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core'
import { TIMESTAMP_OPTIONS } from './columns'

export const signInCodes = pgTable('sign_in_codes', {
  emailHmac: text().primaryKey(),
  codeHmac: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
})
