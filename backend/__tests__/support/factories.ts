import { randomUUID } from 'node:crypto'
import { carInputSchema, serviceRecordInputSchema } from '@teledial/domain'
import { events } from '../../src/models/Event'
import { profiles } from '../../src/models/Profile'
import * as accountService from '../../src/services/accountService'
import * as garageService from '../../src/services/garageService'
import * as listingService from '../../src/services/listingService'
import * as rateLimitService from '../../src/services/rateLimitService'
import * as serviceRecordService from '../../src/services/serviceRecordService'
import * as sessionService from '../../src/services/sessionService'
import * as uploadService from '../../src/services/uploadService'
import { addToNow } from '../../src/utils/sqlTime'
import { insertRow, runSql, updateRow } from './database'
import { createImage } from './images'
import { registerPushToken } from './requests'
import { context } from './testServer'

export const LISTING_INPUT = {
  priceGbp: 25000,
  locationArea: 'Surrey',
  contactMethod: 'phone',
  contactValue: '+447700900123',
  description: 'Belts done last spring.',
}

export const SERVICE_RECORD_INPUT = { serviceDate: '2024-05-01', workTypes: ['timingBelt'] }

/** Calls `createItem` `count` times concurrently and returns the results. */
export const runConcurrently = (count, createItem) => Promise.all(Array.from({ length: count }, () => createItem()))

export const generateEmail = () => `${randomUUID()}@example.com`

/** Signs `account` in on one more device. */
export const createSession = async (account) => {
  const { token } = await sessionService.createSession(context, { ...account, profileId: account.id })
  return { ...account, token, authHeader: { Authorization: `Bearer ${token}` } }
}

/** Creates a signed-in member who has chosen a name and accepted the terms. */
export const createMember = async ({ email = generateEmail(), ...columns } = {}) => {
  const { authUserId, profileId } = await accountService.findOrCreateAccount(context, email)
  await updateRow(profiles, profileId, { displayName: 'Alex', termsAcceptedAt: new Date(), ...columns })
  return createSession({ id: profileId, authUserId, email })
}

/** Creates a member with both notification toggles on and a registered push token. */
export const createSubscriber = async (columns = {}) => {
  const member = await createMember({ notifyEvents: true, notifyListings: true, ...columns })
  const pushToken = randomUUID()
  await registerPushToken(member, pushToken).expect(204)
  return { ...member, pushToken }
}

export const createUpload = async (owner) =>
  uploadService.createUpload(context, owner.id, await createImage().jpeg().toBuffer())

export const getModelId = async (slug) => (await runSql('select id from models where slug = $1', [slug]))[0].id

/** Builds the request body for a public 1989 928 S4 with no photos. */
export const buildCarInput = async (fields = {}) => ({
  modelId: await getModelId('928-s4'),
  year: 1989,
  isPublic: true,
  photoStorageKeys: [],
  ...fields,
})

/** Creates a car, for a new member unless `owner` is given. */
export const createCar = async ({ owner, photoCount = 0, ...fields } = {}) => {
  owner ??= await createMember()
  const photos = await runConcurrently(photoCount, () => createUpload(owner))
  const input = await buildCarInput({ photoStorageKeys: photos.map((photo) => photo.storageKey), ...fields })
  const car = await garageService.saveOwnCar(context, owner.id, randomUUID(), carInputSchema.parse(input))
  return { ...car, owner, input }
}

/** Creates a draft listing for a new car, which has one photo unless `carOptions` say otherwise. */
export const createDraftListing = async ({ priceGbp = LISTING_INPUT.priceGbp, ...carOptions } = {}) => {
  const car = await createCar({ photoCount: 1, ...carOptions })
  const listing = await listingService.createListing(context, car.owner.id, car.id, { ...LISTING_INPUT, priceGbp })
  return { ...listing, car, owner: car.owner }
}

export const createActiveListing = async (options = {}) => {
  const draft = await createDraftListing(options)
  return { ...draft, ...(await listingService.publishListing(context, draft.owner.id, draft.id)) }
}

/** Creates a service record with one receipt. */
export const createServiceRecord = async (car, fields = {}) => {
  const { storageKey } = await createUpload(car.owner)
  const input = serviceRecordInputSchema.parse({ ...SERVICE_RECORD_INPUT, receiptStorageKeys: [storageKey], ...fields })
  const key = { ownerId: car.owner.id, carId: car.id, recordId: randomUUID() }
  return serviceRecordService.saveServiceRecord(context, key, input)
}

/** Inserts an event that starts in a week, as an editor does in the console. */
export const createEvent = (columns = {}) =>
  insertRow(events, {
    title: 'Spring meet',
    startsAt: addToNow(7, 'days'),
    endsAt: addToNow(8, 'days'),
    venueName: 'Brooklands Museum',
    town: 'Weybridge',
    postcodeArea: 'KT13',
    ...columns,
  })

/** Counts `count` uses of the rate limit `name` against `subject`. */
export const consumePoints = (name, subject, count) =>
  runConcurrently(count, () => rateLimitService.consumePoint(context, name, subject))
