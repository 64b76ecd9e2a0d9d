import { generateAuthenticationOptions, generateRegistrationOptions } from '@simplewebauthn/server'
import type {
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/server'
import { and, eq, gt, isNull, lte } from 'drizzle-orm'
import type { AppContext } from '../context'
import { passkeys } from '../models/Passkey'
import { passkeyChallenges } from '../models/PasskeyChallenge'
import { addToNow, NOW } from '../utils/sqlTime'
import type { Account } from './accountService'
import * as profileService from './profileService'
import * as rateLimitService from './rateLimitService'

const CHALLENGE_LIFETIME_MINUTES = 5
// ES256 and RS256, which every platform authenticator supports.
const COSE_ALGORITHM_IDS = [-7, -257]

interface VerificationOptions {
  expectedChallenge: (challenge: string) => Promise<boolean>
  expectedOrigin: string[]
  expectedRPID: string
}

const getRelyingPartyId = ({ config }: AppContext): string => new URL(config.PUBLIC_URL).hostname

/** Returns the account's WebAuthn user handle: the 16 bytes of its random id. */
export const getUserHandle = (authUserId: string): Buffer<ArrayBuffer> =>
  Buffer.from(authUserId.replaceAll('-', ''), 'hex')

const storeChallenge = async ({ db }: AppContext, challenge: string, authUserId: string | null): Promise<void> => {
  await db
    .insert(passkeyChallenges)
    .values({ challenge, authUserId, expiresAt: addToNow(CHALLENGE_LIFETIME_MINUTES, 'minutes') })
}

const consumeChallenge = async ({ db }: AppContext, challenge: string, authUserId: string | null): Promise<boolean> => {
  const { rowCount } = await db
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challenge, challenge),
        authUserId ? eq(passkeyChallenges.authUserId, authUserId) : isNull(passkeyChallenges.authUserId),
        gt(passkeyChallenges.expiresAt, NOW),
      ),
    )
  return rowCount === 1
}

/** Creates the options, with a single-use challenge, for registering a discoverable credential. */
export const createRegistrationOptions = async (
  context: AppContext,
  { authUserId, profileId }: Account,
): Promise<PublicKeyCredentialCreationOptionsJSON> => {
  await rateLimitService.consumePoint(context, 'PASSKEY_CHALLENGE_LIMIT', profileId)
  const profile = await profileService.getProfile(context, profileId)
  const options = await generateRegistrationOptions({
    rpName: 'Teledial',
    rpID: getRelyingPartyId(context),
    userID: getUserHandle(authUserId),
    userName: profile.email,
    userDisplayName: profile.displayName ?? profile.email,
    supportedAlgorithmIDs: COSE_ALGORITHM_IDS,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    excludeCredentials: await context.db
      .select({ id: passkeys.credentialId })
      .from(passkeys)
      .where(eq(passkeys.authUserId, authUserId)),
  })
  await storeChallenge(context, options.challenge, authUserId)
  return options
}

/** Creates the options, with a single-use challenge, for signing in without an address. */
export const createSignInOptions = async (
  context: AppContext,
  ipAddress: string,
): Promise<PublicKeyCredentialRequestOptionsJSON> => {
  await rateLimitService.consumePoint(context, 'PASSKEY_CHALLENGE_LIMIT', ipAddress)
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context),
    userVerification: 'required',
    allowCredentials: [],
  })
  await storeChallenge(context, options.challenge, null)
  return options
}

/** Builds the verification options that consume a challenge issued to `authUserId`, or to a visitor when null. */
export const buildVerificationOptions = (context: AppContext, authUserId: string | null): VerificationOptions => ({
  expectedChallenge: (challenge) => consumeChallenge(context, challenge, authUserId),
  expectedOrigin: context.passkeyOrigins,
  expectedRPID: getRelyingPartyId(context),
})

/** Deletes the challenges that can no longer be used. */
export const deleteExpiredChallenges = async ({ db }: AppContext): Promise<void> => {
  await db.delete(passkeyChallenges).where(lte(passkeyChallenges.expiresAt, NOW))
}
