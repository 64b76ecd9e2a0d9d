import { desc, eq } from 'drizzle-orm'
import type { AppContext } from '../context'
import { cars } from '../models/Car'
import { listings } from '../models/Listing'
import { profiles } from '../models/Profile'
import { pushMessages } from '../models/PushMessage'
import { pushTokens } from '../models/PushToken'
import { reports } from '../models/Report'
import { sessions } from '../models/Session'
import { uploads } from '../models/Upload'
import { requireFirstRow } from '../utils/HttpError'
import { serializePhoto } from '../utils/renditions'
import type { Account } from './accountService'
import * as blockService from './blockService'
import * as garageService from './garageService'
import { LISTING_COLUMNS, serializeListing } from './listingQueries'
import * as passkeyService from './passkeyService'
import * as profileService from './profileService'
import * as serviceRecordService from './serviceRecordService'

const exportProfile = async (context: AppContext, profileId: string): Promise<object> => {
  const { termsAcceptedAt, suspendedAt } = requireFirstRow(
    await context.db.select().from(profiles).where(eq(profiles.id, profileId)),
  )
  return { ...(await profileService.getProfile(context, profileId)), termsAcceptedAt, suspendedAt }
}

const exportGarage = async (context: AppContext, ownerId: string): Promise<object> => {
  const { db, config } = context
  const ownCars = await garageService.listOwnCars(context, ownerId)
  const recordsByCar = await Promise.all(
    ownCars.map((car) => serviceRecordService.listServiceRecords(context, ownerId, car.id)),
  )
  const listingRows = await db
    .select(LISTING_COLUMNS)
    .from(listings)
    .innerJoin(cars, eq(cars.id, listings.carId))
    .where(eq(cars.ownerId, ownerId))
    .orderBy(desc(listings.createdAt))
  const uploadRows = await db.select().from(uploads).where(eq(uploads.ownerId, ownerId))
  return {
    cars: ownCars,
    serviceRecords: recordsByCar.flat(),
    listings: listingRows.map(serializeListing),
    photos: uploadRows.map((upload) => serializePhoto(config.PUBLIC_URL, upload)),
  }
}

const exportDevices = async (context: AppContext, { authUserId, profileId }: Account): Promise<object> => ({
  passkeys: await passkeyService.listPasskeys(context, authUserId),
  sessions: await context.db
    .select({ createdAt: sessions.createdAt, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .where(eq(sessions.authUserId, authUserId)),
  pushTokens: await context.db
    .select({ token: pushTokens.token, platform: pushTokens.platform, updatedAt: pushTokens.updatedAt })
    .from(pushTokens)
    .where(eq(pushTokens.profileId, profileId)),
  notifications: await context.db
    .select({ title: pushMessages.title, body: pushMessages.body, createdAt: pushMessages.createdAt })
    .from(pushMessages)
    .innerJoin(pushTokens, eq(pushTokens.id, pushMessages.pushTokenId))
    .where(eq(pushTokens.profileId, profileId)),
})

/** Collects everything stored about a member, except credentials and other members' reports. */
export const exportMemberData = async (context: AppContext, account: Account): Promise<object> => ({
  exportedAt: new Date(),
  profile: await exportProfile(context, account.profileId),
  ...(await exportGarage(context, account.profileId)),
  ...(await exportDevices(context, account)),
  blockedMembers: await blockService.listBlockedMembers(context, account.profileId),
  reports: await context.db
    .select({ carId: reports.carId, reason: reports.reason, createdAt: reports.createdAt })
    .from(reports)
    .where(eq(reports.reporterId, account.profileId)),
})
