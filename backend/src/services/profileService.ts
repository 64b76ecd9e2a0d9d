import type { Profile, ProfileUpdate } from '@teledial/domain'
import { eq, sql } from 'drizzle-orm'
import type { AppContext } from '../context'
import { authUsers } from '../models/AuthUser'
import { profiles } from '../models/Profile'
import type { Transaction } from '../utils/database'
import { requireFirstRow } from '../utils/HttpError'
import { getPreparedQuery } from '../utils/preparedQueries'

/** The profile fields that decide what a member may do. */
export const AUTHORIZATION_COLUMNS = {
  displayName: profiles.displayName,
  role: profiles.role,
  termsAccepted: sql<boolean>`${profiles.termsAcceptedAt} is not null`,
  isSuspended: sql<boolean>`${profiles.suspendedAt} is not null`,
}

/** The columns of a `PublicProfile`. */
export const PUBLIC_PROFILE_COLUMNS = {
  id: profiles.id,
  displayName: sql<string>`coalesce(${profiles.displayName}, '')`,
}

/** Locks the profile, which serializes the member's writes that have no other row in common. */
export const lockProfile = async (tx: Transaction, profileId: string): Promise<void> => {
  await tx.select({ id: profiles.id }).from(profiles).where(eq(profiles.id, profileId)).for('no key update')
}

/** Returns the member's own profile. */
export const getProfile = async ({ db, config }: AppContext, profileId: string): Promise<Profile> => {
  const query = getPreparedQuery(db, 'getProfile', () =>
    db
      .select({
        id: profiles.id,
        email: authUsers.email,
        ...AUTHORIZATION_COLUMNS,
        region: profiles.region,
        notifyEvents: profiles.notifyEvents,
        notifyListings: profiles.notifyListings,
        createdAt: profiles.createdAt,
      })
      .from(profiles)
      .innerJoin(authUsers, eq(authUsers.id, profiles.authUserId))
      .where(eq(profiles.id, sql.placeholder('profileId'))),
  )
  const profile = requireFirstRow(await query.execute({ profileId }))
  return { ...profile, supportEmail: config.SUPPORT_EMAIL, createdAt: profile.createdAt.toISOString() }
}

/** Applies the fields present in `update`, keeping the time at which the terms were first accepted. */
export const updateProfile = async (
  context: AppContext,
  profileId: string,
  { termsAccepted, ...fields }: ProfileUpdate,
): Promise<Profile> => {
  const termsAcceptedAt = termsAccepted ? sql`coalesce(${profiles.termsAcceptedAt}, now())` : profiles.termsAcceptedAt
  await context.db
    .update(profiles)
    .set({ ...fields, termsAcceptedAt })
    .where(eq(profiles.id, profileId))
  return getProfile(context, profileId)
}
