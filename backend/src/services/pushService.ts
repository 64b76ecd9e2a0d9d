import type { PushTokenInput, StoredPushMessage } from '@teledial/domain'
import { and, eq, gt, isNull, ne, not, or, sql } from 'drizzle-orm'
import type { AppContext } from '../context'
import { profiles } from '../models/Profile'
import { pushMessages } from '../models/PushMessage'
import { pushTokens } from '../models/PushToken'
import { sessions } from '../models/Session'
import { runTransaction, type Transaction } from '../utils/database'
import { HttpError, requireFirstRow } from '../utils/HttpError'
import { getPreparedQuery } from '../utils/preparedQueries'
import { NOW, subtractFromNow } from '../utils/sqlTime'
import * as profileService from './profileService'
import { isInEventAudience, isInListingAudience } from './pushAudience'
import type { Member } from './sessionService'

const MESSAGE_LIFETIME_DAYS = 7

const isMessageUnexpired = gt(pushMessages.createdAt, subtractFromNow(MESSAGE_LIFETIME_DAYS, 'days'))

/** Keeps the session from being deleted until `tx` ends, or throws a 401 error if it already has been. */
const lockSession = async (tx: Transaction, sessionId: string): Promise<void> => {
  const rows = await tx.select({ id: sessions.id }).from(sessions).where(eq(sessions.id, sessionId)).for('key share')
  if (rows.length === 0) {
    throw new HttpError(401, 'SIGN_IN_REQUIRED')
  }
}

/** Makes `token` the session's only push token, moving it from any other session. */
export const registerPushToken = (
  { db }: AppContext,
  { sessionId, profileId }: Member,
  { token, platform }: PushTokenInput,
): Promise<void> =>
  runTransaction(db, async (tx) => {
    // Account deletion and sign-out lock in the order profile, session, token; any other order would deadlock.
    await profileService.lockProfile(tx, profileId)
    await lockSession(tx, sessionId)

    const isReplacedToken = and(eq(pushTokens.sessionId, sessionId), ne(pushTokens.token, token))
    // Deleting another member's registration also discards the messages queued for that member.
    const isOtherMembersToken = and(eq(pushTokens.token, token), ne(pushTokens.profileId, profileId))
    await tx.delete(pushTokens).where(or(isReplacedToken, isOtherMembersToken))

    const registration = { sessionId, profileId, platform, updatedAt: NOW }
    await tx
      .insert(pushTokens)
      .values({ ...registration, token })
      .onConflictDoUpdate({ target: pushTokens.token, set: registration })
  })

/** Lists the session's unacknowledged messages whose audience still includes the member. */
export const listPendingMessages = ({ db }: AppContext, sessionId: string): Promise<StoredPushMessage[]> =>
  getPreparedQuery(db, 'listPendingMessages', () =>
    db
      .select({ id: pushMessages.id, title: pushMessages.title, body: pushMessages.body, data: pushMessages.data })
      .from(pushMessages)
      .innerJoin(pushTokens, eq(pushTokens.id, pushMessages.pushTokenId))
      .innerJoin(profiles, eq(profiles.id, pushTokens.profileId))
      .where(
        and(
          eq(pushTokens.sessionId, sql.placeholder('sessionId')),
          isNull(pushMessages.acknowledgedAt),
          isMessageUnexpired,
          or(isInEventAudience(pushMessages.subjectId), isInListingAudience(pushMessages.subjectId)),
        ),
      )
      .orderBy(pushMessages.createdAt),
  ).execute({ sessionId })

/** Records that the session's device has shown the message. */
export const acknowledgeMessage = async ({ db }: AppContext, sessionId: string, messageId: string): Promise<void> => {
  requireFirstRow(
    await db
      .update(pushMessages)
      .set({ acknowledgedAt: NOW })
      .from(pushTokens)
      .where(
        and(
          eq(pushMessages.id, messageId),
          eq(pushMessages.pushTokenId, pushTokens.id),
          eq(pushTokens.sessionId, sessionId),
        ),
      )
      .returning({ id: pushMessages.id }),
  )
}

/** Deletes the messages that are too old to deliver. */
export const deleteExpiredMessages = async ({ db }: AppContext): Promise<void> => {
  await db.delete(pushMessages).where(not(isMessageUnexpired))
}
