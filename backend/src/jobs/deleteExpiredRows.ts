import type { AppContext } from '../context'
import * as passkeyChallengeService from '../services/passkeyChallengeService'
import * as pushService from '../services/pushService'
import * as rateLimitService from '../services/rateLimitService'
import * as sessionService from '../services/sessionService'
import * as signInCodeService from '../services/signInCodeService'

/** Deletes the short-lived rows that queries already ignore because of their age. */
export const deleteExpiredRows = async (context: AppContext): Promise<void> => {
  await signInCodeService.deleteExpiredCodes(context)
  await passkeyChallengeService.deleteExpiredChallenges(context)
  await sessionService.deleteExpiredSessions(context)
  await pushService.deleteExpiredMessages(context)
  await rateLimitService.deleteExpiredCounters(context)
}
