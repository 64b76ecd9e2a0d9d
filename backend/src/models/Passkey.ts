import { bigint, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { authUsers } from './AuthUser'
import { TIMESTAMP_OPTIONS } from './columns'

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    authUserId: uuid()
      .notNull()
      .references(() => authUsers.id, { onDelete: 'cascade' }),
    credentialId: text().notNull().unique('passkeys_credential_id_unique'),
    /** The COSE public key in base64url. */
    publicKey: text().notNull(),
    signatureCount: bigint({ mode: 'number' }).notNull(),
    lastUsedAt: timestamp(TIMESTAMP_OPTIONS),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [index().on(table.authUserId)],
)
