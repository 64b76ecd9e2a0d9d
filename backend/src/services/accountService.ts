import type { CodeVerification } from '@teledial/domain'
import { eq, isNotNull, type SQL, sql } from 'drizzle-orm'
import type { AnyPgColumn } from 'drizzle-orm/pg-core'
import type { AppContext } from '../context'
import { authUsers } from '../models/AuthUser'
import { profiles } from '../models/Profile'
import { uploads } from '../models/Upload'
import { runTransaction } from '../utils/database'
import { requireFirstRow } from '../utils/HttpError'
import { NOW } from '../utils/sqlTime'
import * as signInCodeService from './signInCodeService'
import * as uploadService from './uploadService'

/** A sign-in identity and its profile. */
export interface Account {
  authUserId: string
  profileId: string
}

/** Builds the join condition for the undeleted profile of `authUserId`. */
export const matchLiveProfile = (authUserId: AnyPgColumn): SQL =>
  sql`${profiles.authUserId} = ${authUserId} and ${profiles.deletedAt} is null`

/** Returns the account for `email`, creating it with an empty profile if there is none. */
export const findOrCreateAccount = ({ db }: AppContext, email: string): Promise<Account> =>
  runTransaction(db, async (tx) => {
    // Each no-op update makes RETURNING yield the existing row.
    const { authUserId } = requireFirstRow(
      await tx
        .insert(authUsers)
        .values({ email })
        .onConflictDoUpdate({ target: authUsers.email, set: { email } })
        .returning({ authUserId: authUsers.id }),
    )
    const { profileId } = requireFirstRow(
      await tx
        .insert(profiles)
        .values({ authUserId })
        .onConflictDoUpdate({ target: profiles.authUserId, set: { authUserId } })
        .returning({ profileId: profiles.id }),
    )
    return { authUserId, profileId }
  })

/** Hides the member's content and deletes the address, which revokes its sessions, passkeys and push tokens. */
export const deleteAccount = ({ db }: AppContext, authUserId: string): Promise<void> =>
  runTransaction(db, async (tx) => {
    // findOrCreateAccount locks the identity before the profile; the opposite order would deadlock with it.
    await tx.select({ id: authUsers.id }).from(authUsers).where(eq(authUsers.id, authUserId)).for('update')
    await tx.update(profiles).set({ deletedAt: NOW }).where(eq(profiles.authUserId, authUserId))
    await tx.delete(authUsers).where(eq(authUsers.id, authUserId))
  })

/** Deletes the account, if any, of the address that a one-time code proves; returns whether there was one. */
export const deleteAccountWithCode = async (context: AppContext, verification: CodeVerification): Promise<boolean> => {
  await signInCodeService.consumeCode(context, verification)
  const [authUser] = await context.db.select().from(authUsers).where(eq(authUsers.email, verification.email))
  if (authUser) {
    await deleteAccount(context, authUser.id)
  }
  return authUser !== undefined
}

/** Removes every row of each deleted account and enqueues the deletion of its files. */
export const purgeDeletedAccounts = async ({ db }: AppContext): Promise<void> => {
  const deletedProfiles = await db.select({ id: profiles.id }).from(profiles).where(isNotNull(profiles.deletedAt))
  for (const { id } of deletedProfiles) {
    await runTransaction(db, async (tx) => {
      await uploadService.deleteUploads(tx, eq(uploads.ownerId, id))
      await tx.delete(profiles).where(eq(profiles.id, id))
    })
  }
}
