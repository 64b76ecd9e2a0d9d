import { sql } from 'drizzle-orm'
import { listings } from '../../src/models/Listing'
import { sendBehindLock, updateRow } from '../support/database'
import { createActiveListing, createCar, createDraftListing, LISTING_INPUT } from '../support/factories'
import { findOwnCar, listSortedStatuses, postListing, postListingAction } from '../support/requests'
import { api } from '../support/testServer'

const OPEN_LISTINGS = [
  ['draft', createDraftListing],
  ['active', createActiveListing],
]

describe('POST /api/listings', () => {
  it('creates a draft, whatever status the body asks for', async () => {
    const car = await createCar()

    const response = await postListing(car, { ...LISTING_INPUT, status: 'active' })

    expect(response.status).toBe(201)
    expect(response.body).toMatchObject({ ...LISTING_INPUT, carId: car.id, status: 'draft', publishedAt: null })
  })

  it.each([
    ['priceGbp', 100, 100],
    ['priceGbp', 10_000_000, 10_000_000],
    ['priceGbp', '£25,000', 25000],
    ['contactValue', '(07700) 900-123', '+447700900123'],
    ['description', null, ''],
  ])('stores %s=%j as %j', async (field, value, expectedValue) => {
    const response = await postListing(await createCar(), { ...LISTING_INPUT, [field]: value })

    expect(response.body[field]).toBe(expectedValue)
  })

  it('counts the 4,000 characters of a description as the database does', async () => {
    const description = '🚗'.repeat(4000)

    const response = await postListing(await createCar(), { ...LISTING_INPUT, description })

    expect(response.body.description).toBe(description)
  })

  it.each([
    ['a price of £99', 'priceGbp', { priceGbp: 99 }],
    ['a price over £10,000,000', 'priceGbp', { priceGbp: 10_000_001 }],
    ['an abbreviated price', 'priceGbp', { priceGbp: '25k' }],
    ['a full postcode', 'locationArea', { locationArea: 'Weybridge KT13 0SL' }],
    ['an unknown contact method', 'contactMethod', { contactMethod: 'fax' }],
    ['a number as an e-mail address', 'contactValue', { contactMethod: 'email' }],
    ['an e-mail address as a number', 'contactValue', { contactValue: 'jo@example.com' }],
    ['a landline for messages', 'contactValue', { contactMethod: 'message', contactValue: '020 7946 0123' }],
    ['4,001 characters of description', 'description', { description: 'x'.repeat(4001) }],
  ])('returns a field error for %s', async (_name, field, fields) => {
    const response = await postListing(await createCar(), { ...LISTING_INPUT, ...fields })

    expect(response.status).toBe(400)
    expect(Object.keys(response.body.fieldErrors)).toEqual([field])
  })

  it.each(OPEN_LISTINGS)('returns 409 while another listing is %s', async (_status, createListing) => {
    const { car } = await createListing()

    const response = await postListing(car, LISTING_INPUT)

    expect(response).toMatchObject({ status: 409, body: { code: 'LISTING_EXISTS' } })
  })

  it.each(['mark-sold', 'withdraw'])('becomes the latest listing of the car after %s', async (action) => {
    const oldListing = await createActiveListing()
    await postListingAction(oldListing, action)

    const response = await postListing(oldListing.car, LISTING_INPUT)

    expect((await findOwnCar(oldListing.car)).listing).toEqual(response.body)
  })

  it('opens one listing for two concurrent requests', async () => {
    const car = await createCar()

    const responses = await sendBehindLock(sql`lock table listings in share mode`, [
      postListing(car, LISTING_INPUT),
      postListing(car, LISTING_INPUT),
    ])

    expect(listSortedStatuses(responses)).toEqual([201, 409])
  })
})

describe('PUT /api/listings/:listingId', () => {
  const updateListing = (listing, changes) =>
    api
      .put(`/api/listings/${listing.id}`)
      .set(listing.owner.authHeader)
      .send({ ...LISTING_INPUT, ...changes })

  it.each(OPEN_LISTINGS)('edits a listing that is %s, keeping its status and end', async (status, createListing) => {
    const listing = await createListing()

    const response = await updateListing(listing, { priceGbp: 23500 })

    expect(response.body).toMatchObject({ priceGbp: 23500, status, endsAt: listing.endsAt })
  })

  it('cannot move a listing to another car', async () => {
    const listing = await createDraftListing()

    const response = await updateListing(listing, { carId: (await createCar()).id })

    expect(response.body.carId).toBe(listing.carId)
  })

  it.each(['sold', 'withdrawn', 'hidden'])('returns 409 for a %s listing', async (status) => {
    const listing = await createDraftListing()
    await updateRow(listings, listing.id, { status })

    expect((await updateListing(listing, { priceGbp: 23500 })).status).toBe(409)
  })
})
