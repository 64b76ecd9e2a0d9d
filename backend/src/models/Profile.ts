import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH, ROLES } from '@teledial/domain'
import { sql } from 'drizzle-orm'
import { boolean, check, index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { authUsers } from './AuthUser'
import { hasLengthBetween, TIMESTAMP_OPTIONS } from './columns'

export const roleEnum = pgEnum('profile_role', ROLES)

export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    authUserId: uuid()
      .unique('profiles_auth_user_id_unique')
      .references(() => authUsers.id, { onDelete: 'set null' }),
    displayName: text(),
    region: text(),
    role: roleEnum().notNull().default('member'),
    notifyEvents: boolean().notNull().default(false),
    notifyListings: boolean().notNull().default(false),
    termsAcceptedAt: timestamp(TIMESTAMP_OPTIONS),
    suspendedAt: timestamp(TIMESTAMP_OPTIONS),
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [
    check(
      'profiles_display_name_length',
      hasLengthBetween(table.displayName, MIN_DISPLAY_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH),
    ),
    index('profiles_inactive_index')
      .on(table.id)
      .where(sql`${table.deletedAt} is not null or ${table.suspendedAt} is not null`),
  ],
)
