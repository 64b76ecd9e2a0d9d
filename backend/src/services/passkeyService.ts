import { verifyAuthenticationResponse, verifyRegistrationResponse } from '@simplewebauthn/server'
import type { Passkey, PasskeyAssertion, PasskeyRegistration, Session } from '@teledial/domain'
import { and, eq } from 'drizzle-orm'
import type { AppContext } from '../context'
import { passkeys } from '../models/Passkey'
import { profiles } from '../models/Profile'
import { isDatabaseUnavailable } from '../utils/errors'
import { HttpError, requireFirstRow } from '../utils/HttpError'
import { NOW } from '../utils/sqlTime'
import * as accountService from './accountService'
import * as passkeyChallengeService from './passkeyChallengeService'
import * as sessionService from './sessionService'

const serializePasskey = ({ id, createdAt, lastUsedAt }: typeof passkeys.$inferSelect): Passkey => ({
  id,
  createdAt: createdAt.toISOString(),
  lastUsedAt: lastUsedAt?.toISOString() ?? null,
})

/** SimpleWebAuthn throws for most invalid responses. A database outage in the challenge lookup is not one. */
const convertToUnverified = (error: unknown): { verified: false } => {
  if (isDatabaseUnavailable(error)) {
    throw error
  }
  return { verified: false }
}

/** Verifies a registration response and stores its credential. */
export const registerPasskey = async (
  context: AppContext,
  authUserId: string,
  response: PasskeyRegistration,
): Promise<Passkey> => {
  const result = await verifyRegistrationResponse({
    response,
    ...passkeyChallengeService.buildVerificationOptions(context, authUserId),
  }).catch(convertToUnverified)
  if (!result.verified) {
    throw new HttpError(400, 'PASSKEY_INVALID')
  }

  const { id, publicKey, counter } = result.registrationInfo.credential
  const [passkey] = await context.db
    .insert(passkeys)
    .values({
      authUserId,
      credentialId: id,
      publicKey: Buffer.from(publicKey).toString('base64url'),
      signatureCount: counter,
    })
    .onConflictDoNothing()
    .returning()
  if (!passkey) {
    throw new HttpError(409, 'PASSKEY_EXISTS')
  }
  return serializePasskey(passkey)
}

/** Exchanges a passkey assertion for a session, or throws a 401 error. */
export const signInWithPasskey = async (context: AppContext, assertion: PasskeyAssertion): Promise<Session> => {
  const [row] = await context.db
    .select({ passkey: passkeys, profileId: profiles.id })
    .from(passkeys)
    .innerJoin(profiles, accountService.matchLiveProfile(passkeys.authUserId))
    .where(eq(passkeys.credentialId, assertion.id))
  // SimpleWebAuthn does not check that the user handle belongs to the credential's owner.
  const userHandle = Buffer.from(assertion.response.userHandle ?? '', 'base64url')
  if (!row || !userHandle.equals(passkeyChallengeService.getUserHandle(row.passkey.authUserId))) {
    throw new HttpError(401, 'PASSKEY_REFUSED')
  }

  const { passkey, profileId } = row
  const result = await verifyAuthenticationResponse({
    response: assertion,
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
      counter: passkey.signatureCount,
    },
    ...passkeyChallengeService.buildVerificationOptions(context, null),
  }).catch(convertToUnverified)
  if (!result.verified) {
    throw new HttpError(401, 'PASSKEY_REFUSED')
  }

  await context.db
    .update(passkeys)
    .set({ signatureCount: result.authenticationInfo.newCounter, lastUsedAt: NOW })
    .where(eq(passkeys.id, passkey.id))
  return sessionService.createSession(context, { authUserId: passkey.authUserId, profileId })
}

/** Lists the account's passkeys, oldest first. */
export const listPasskeys = async ({ db }: AppContext, authUserId: string): Promise<Passkey[]> => {
  const rows = await db.select().from(passkeys).where(eq(passkeys.authUserId, authUserId)).orderBy(passkeys.createdAt)
  return rows.map(serializePasskey)
}

/** Deletes one of the account's passkeys. */
export const deletePasskey = async ({ db }: AppContext, authUserId: string, passkeyId: string): Promise<void> => {
  requireFirstRow(
    await db
      .delete(passkeys)
      .where(and(eq(passkeys.id, passkeyId), eq(passkeys.authUserId, authUserId)))
      .returning({ id: passkeys.id }),
  )
}
