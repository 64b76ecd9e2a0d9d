import { lt } from 'drizzle-orm'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import type { AppContext } from '../context'
import { rateLimits } from '../models/RateLimit'
import { computeHmac } from '../utils/hashing'
import { HttpError } from '../utils/HttpError'

const HOUR_SECONDS = 3600
const DAY_SECONDS = 24 * HOUR_SECONDS

/** Each limit is named after the error code that it raises. */
const LIMITS = {
  ADDRESS_CODE_LIMIT: { points: 5, duration: HOUR_SECONDS },
  NETWORK_CODE_LIMIT: { points: 60, duration: HOUR_SECONDS },
  ADDRESS_ATTEMPT_LIMIT: { points: 15, duration: DAY_SECONDS },
  PASSKEY_CHALLENGE_LIMIT: { points: 120, duration: HOUR_SECONDS },
  UPLOAD_LIMIT: { points: 200, duration: HOUR_SECONDS },
  PUBLICATION_LIMIT: { points: 10, duration: DAY_SECONDS },
  REPORT_LIMIT: { points: 30, duration: DAY_SECONDS },
}
type LimitName = keyof typeof LIMITS

const createLimiter = ({ db }: AppContext, name: LimitName): RateLimiterPostgres =>
  new RateLimiterPostgres({
    ...LIMITS[name],
    keyPrefix: name,
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  })

// A subject is an e-mail address, an IP address or a profile id, so only its HMAC is stored.
const computeKey = ({ config }: AppContext, subject: string): string => computeHmac(config.AUTH_SECRET, subject)

/** Counts one use of the limit `name` by `subject`, and throws a 429 error once the limit is exceeded. */
export const consumePoint = async (context: AppContext, name: LimitName, subject: string): Promise<void> => {
  try {
    await createLimiter(context, name).consume(computeKey(context, subject))
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000))
      throw new HttpError(429, name, { values: { limit: LIMITS[name].points }, retryAfterSeconds })
    }
    throw rejection
  }
}

/** Reverses `consumePoint` for a use that should not count. */
export const refundPoint = async (context: AppContext, name: LimitName, subject: string): Promise<void> => {
  await createLimiter(context, name).reward(computeKey(context, subject))
}

/** Deletes the counters whose window has ended. */
export const deleteExpiredCounters = async ({ db }: AppContext): Promise<void> => {
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()))
}
