import { sql } from 'drizzle-orm'
import { cars } from '../../src/models/Car'
import { listings } from '../../src/models/Listing'
import { addToNow } from '../../src/utils/sqlTime'
import { sendBehindLock, updateRow } from '../support/database'
import { consumePoints, createActiveListing, createDraftListing, createMember } from '../support/factories'
import { deleteCar, findGalleryCar, postListingAction, updateCar } from '../support/requests'

const DAY_MS = 24 * 60 * 60 * 1000
const LOCK_CARS = sql`select from cars for update`

const countDaysFromNow = (time) => Math.round((Date.parse(time) - Date.now()) / DAY_MS)

const createListingWithStatus = async (status) => {
  const listing = await createActiveListing()
  await updateRow(listings, listing.id, { status })
  return listing
}

describe('listing transitions', () => {
  it.each([
    ['publish', 'draft', 'active'],
    ['withdraw', 'draft', 'withdrawn'],
    ['withdraw', 'active', 'withdrawn'],
    ['mark-sold', 'active', 'sold'],
    ['renew', 'active', 'active'],
  ])('%s changes %s to %s', async (action, status, expectedStatus) => {
    const response = await postListingAction(await createListingWithStatus(status), action)

    expect(response.body.status).toBe(expectedStatus)
  })

  describe.each([
    ['publish', ['active', 'sold', 'withdrawn', 'hidden']],
    ['withdraw', ['sold', 'withdrawn', 'hidden']],
    ['mark-sold', ['draft', 'sold', 'withdrawn', 'hidden']],
    ['renew', ['draft', 'sold', 'withdrawn', 'hidden']],
  ])('%s', (action, refusedStatuses) => {
    it.each(refusedStatuses)('returns 409 when the listing is %s', async (status) => {
      const response = await postListingAction(await createListingWithStatus(status), action)

      expect(response).toMatchObject({ status: 409, body: { code: 'LISTING_STATUS_CONFLICT' } })
    })
  })
})

describe('publishing', () => {
  it('shows the price in the gallery', async () => {
    const listing = await createDraftListing()

    await postListingAction(listing, 'publish')

    expect((await findGalleryCar(listing.car)).listing).toEqual({ priceGbp: 25000 })
  })

  it('starts a lifetime of 90 days', async () => {
    const { body } = await postListingAction(await createDraftListing(), 'publish')

    expect([body.publishedAt, body.endsAt].map((time) => Math.abs(countDaysFromNow(time)))).toEqual([0, 90])
  })

  it.each([
    ['PHOTO_REQUIRED', { photoCount: 0 }],
    ['CAR_NOT_PUBLIC', { isPublic: false }],
  ])('returns %s for a car with %j', async (code, carOptions) => {
    const response = await postListingAction(await createDraftListing(carOptions), 'publish')

    expect(response).toMatchObject({ status: 409, body: { code } })
  })

  it('returns 409 with the address of the club for a hidden car', async () => {
    const listing = await createDraftListing()
    await updateRow(cars, listing.carId, { hidden: true })

    const response = await postListingAction(listing, 'publish')

    expect(response).toMatchObject({ status: 409, body: { code: 'CAR_HIDDEN' } })
    expect(response.body.message).toContain('support@teledial.example')
  })

  it('returns 429 for the eleventh publication in a day', async () => {
    const owner = await createMember()
    await consumePoints('PUBLICATION_LIMIT', owner.id, 9)
    await createActiveListing({ owner })

    const response = await postListingAction(await createDraftListing({ owner }), 'publish')

    expect(response).toMatchObject({ status: 429, body: { code: 'PUBLICATION_LIMIT' } })
  })

  it('does not count a refused attempt towards the daily limit', async () => {
    const owner = await createMember()
    await consumePoints('PUBLICATION_LIMIT', owner.id, 9)
    await postListingAction(await createDraftListing({ owner, photoCount: 0 }), 'publish').expect(409)

    const response = await postListingAction(await createDraftListing({ owner }), 'publish')

    expect(response.status).toBe(200)
  })

  it('returns 404 when a concurrent request deletes the car first', async () => {
    const listing = await createDraftListing()

    const responses = await sendBehindLock(LOCK_CARS, [deleteCar(listing.car), postListingAction(listing, 'publish')])

    expect(responses).toMatchObject([{ status: 204 }, { status: 404 }])
  })
})

describe.each([
  ['photoStorageKeys', [], 'PHOTO_REQUIRED'],
  ['isPublic', false, 'CAR_NOT_PUBLIC'],
])('saving a car with %s=%j', (field, value, publishErrorCode) => {
  const expectedRefusal = { status: 409, body: { fieldErrors: { [field]: expect.any(String) } } }
  const saveChange = (listing) => updateCar(listing.car, { [field]: value })

  it('is refused while its listing is active', async () => {
    const response = await saveChange(await createActiveListing())

    expect(response).toMatchObject(expectedRefusal)
  })

  it('is refused when a concurrent publication locks the car first', async () => {
    const listing = await createDraftListing()

    const responses = await sendBehindLock(LOCK_CARS, [postListingAction(listing, 'publish'), saveChange(listing)])

    expect(responses).toMatchObject([{ status: 200 }, expectedRefusal])
  })

  it('stops a concurrent publication that locks the car second', async () => {
    const listing = await createDraftListing()

    const responses = await sendBehindLock(LOCK_CARS, [saveChange(listing), postListingAction(listing, 'publish')])

    expect(responses).toMatchObject([{ status: 200 }, { status: 409, body: { code: publishErrorCode } }])
  })
})

describe('renewing', () => {
  it('moves the end to 90 days from now and keeps the publication time', async () => {
    const listing = await createActiveListing()
    await updateRow(listings, listing.id, { endsAt: addToNow(3, 'days') })

    const response = await postListingAction(listing, 'renew')

    expect(countDaysFromNow(response.body.endsAt)).toBe(90)
    expect(response.body.publishedAt).toBe(listing.publishedAt)
  })
})
