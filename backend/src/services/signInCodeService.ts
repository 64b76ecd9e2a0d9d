import { randomInt } from 'node:crypto'
import { type CodeVerification, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@teledial/domain'
import { and, eq, gt, lte, sql } from 'drizzle-orm'
import type { AppContext } from '../context'
import { translateText } from '../lang/i18n'
import { signInCodes } from '../models/SignInCode'
import { computeHmac } from '../utils/hashing'
import { HttpError } from '../utils/HttpError'
import { addToNow, NOW } from '../utils/sqlTime'
import * as rateLimitService from './rateLimitService'

const MAX_ATTEMPTS_PER_CODE = 5

const generateCode = (): string => String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')

const computeHmacs = (
  { config }: AppContext,
  { email, code }: CodeVerification,
): { emailHmac: string; codeHmac: string } => ({
  emailHmac: computeHmac(config.AUTH_SECRET, email),
  codeHmac: computeHmac(config.AUTH_SECRET, `${email}:${code}`),
})

const storeCode = async (context: AppContext, verification: CodeVerification): Promise<void> => {
  const row = {
    ...computeHmacs(context, verification),
    attemptCount: 0,
    expiresAt: addToNow(SIGN_IN_CODE_LIFETIME_MINUTES, 'minutes'),
  }
  await context.db.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.emailHmac, set: row })
}

/** Mails a new one-time code to `email`, replacing any earlier code. */
export const sendCode = async (context: AppContext, email: string, ipAddress: string): Promise<void> => {
  await rateLimitService.consumePoint(context, 'NETWORK_CODE_LIMIT', ipAddress)
  await rateLimitService.consumePoint(context, 'ADDRESS_CODE_LIMIT', email)

  const code = generateCode()
  await storeCode(context, { email, code })
  try {
    await context.mailGateway.sendMail({
      to: email,
      subject: translateText('mail.signInCodeSubject', { code }),
      text: translateText('mail.signInCodeBody', { code, minutes: SIGN_IN_CODE_LIFETIME_MINUTES }),
    })
  } catch (error) {
    await rateLimitService.refundPoint(context, 'ADDRESS_CODE_LIMIT', email)
    throw new HttpError(503, 'MAIL_UNAVAILABLE', { cause: error })
  }
}

/** Deletes the matching unexpired code, or throws a 401 error, or a 429 error after too many wrong attempts. */
export const consumeCode = async (context: AppContext, verification: CodeVerification): Promise<void> => {
  const { emailHmac, codeHmac } = computeHmacs(context, verification)
  const isCurrentCode = and(eq(signInCodes.emailHmac, emailHmac), gt(signInCodes.expiresAt, NOW))

  // Both limits count the attempt before the comparison, so concurrent guesses cannot exceed them.
  const [current] = await context.db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(isCurrentCode)
    .returning({ attemptCount: signInCodes.attemptCount })
  if (current && current.attemptCount > MAX_ATTEMPTS_PER_CODE) {
    throw new HttpError(429, 'CODE_ATTEMPT_LIMIT', {
      field: 'code',
      values: { limit: MAX_ATTEMPTS_PER_CODE },
      retryAfterSeconds: 1,
    })
  }
  await rateLimitService.consumePoint(context, 'ADDRESS_ATTEMPT_LIMIT', verification.email)

  const { rowCount } = await context.db
    .delete(signInCodes)
    .where(and(isCurrentCode, eq(signInCodes.codeHmac, codeHmac)))
  if (rowCount === 0) {
    throw new HttpError(401, 'CODE_INVALID', { field: 'code' })
  }
  await rateLimitService.refundPoint(context, 'ADDRESS_ATTEMPT_LIMIT', verification.email)
}

/** Deletes the codes that can no longer be used. */
export const deleteExpiredCodes = async ({ db }: AppContext): Promise<void> => {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, NOW))
}
