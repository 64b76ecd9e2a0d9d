import { sql } from 'drizzle-orm'
import { check, pgTable, text, uuid } from 'drizzle-orm/pg-core'

/** A sign-in identity. Deleting one revokes its sessions and passkeys and detaches its profile. */
export const authUsers = pgTable(
  'auth_users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
  },
  (table) => [check('auth_users_email_lower_case', sql`${table.email} = lower(${table.email})`)],
)
