import { randomBytes } from 'node:crypto'
import type { CodeVerification, Profile, Session } from '@teledial/domain'
import { and, eq, gt, lt, not, sql } from 'drizzle-orm'
import type { AppContext } from '../context'
import { profiles } from '../models/Profile'
import { sessions } from '../models/Session'
import { computeSha256 } from '../utils/hashing'
import { getPreparedQuery } from '../utils/preparedQueries'
import { NOW, subtractFromNow } from '../utils/sqlTime'
import * as accountService from './accountService'
import * as profileService from './profileService'
import * as signInCodeService from './signInCodeService'

const SESSION_IDLE_DAYS = 90

const isSessionLive = gt(sessions.lastUsedAt, subtractFromNow(SESSION_IDLE_DAYS, 'days'))

/** The caller of an authenticated request. */
export interface Member
  extends accountService.Account, Pick<Profile, 'displayName' | 'role' | 'termsAccepted' | 'isSuspended'> {
  sessionId: string
}

/** Creates a session and returns its token, which is stored only as a hash. */
export const createSession = async (context: AppContext, account: accountService.Account): Promise<Session> => {
  const token = randomBytes(32).toString('base64url')
  await context.db.insert(sessions).values({ tokenHash: computeSha256(token), authUserId: account.authUserId })
  return { token, profile: await profileService.getProfile(context, account.profileId) }
}

/** Exchanges a one-time code for a session, creating the account on first sign-in. */
export const signInWithCode = async (context: AppContext, verification: CodeVerification): Promise<Session> => {
  await signInCodeService.consumeCode(context, verification)
  return createSession(context, await accountService.findOrCreateAccount(context, verification.email))
}

/** Finds the member whose unexpired session has `token`, and extends that session. */
export const findMemberByToken = async ({ db }: AppContext, token: string): Promise<Member | undefined> => {
  const query = getPreparedQuery(db, 'findMemberByToken', () =>
    db
      .select({
        sessionId: sessions.id,
        authUserId: sessions.authUserId,
        profileId: profiles.id,
        ...profileService.AUTHORIZATION_COLUMNS,
        // Recording each use would turn every read into a write.
        isLastUseStale: sql<boolean>`${lt(sessions.lastUsedAt, subtractFromNow(1, 'hours'))}`,
      })
      .from(sessions)
      .innerJoin(profiles, accountService.matchLiveProfile(sessions.authUserId))
      .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isSessionLive)),
  )
  const [member] = await query.execute({ tokenHash: computeSha256(token) })
  if (member?.isLastUseStale) {
    await db.update(sessions).set({ lastUsedAt: NOW }).where(eq(sessions.id, member.sessionId))
  }
  return member
}

/** Deletes a session and, by cascade, its push token. */
export const deleteSession = async ({ db }: AppContext, sessionId: string): Promise<void> => {
  await db.delete(sessions).where(eq(sessions.id, sessionId))
}

/** Deletes the sessions that have been idle for too long. */
export const deleteExpiredSessions = async ({ db }: AppContext): Promise<void> => {
  await db.delete(sessions).where(not(isSessionLive))
}
