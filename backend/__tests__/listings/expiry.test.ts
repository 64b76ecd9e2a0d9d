import { formatUkDate } from '@teledial/domain'
import { listings } from '../../src/models/Listing'
import { addToNow } from '../../src/utils/sqlTime'
import { findRow, updateRow } from '../support/database'
import { createActiveListing, LISTING_INPUT, runConcurrently } from '../support/factories'
import { runJob } from '../support/jobs'
import {
  deleteAccount,
  fetchItems,
  findGalleryCar,
  findOwnCar,
  postListing,
  postListingAction,
  updateCar,
} from '../support/requests'
import { api, context, sentMail } from '../support/testServer'

beforeEach(() => context.db.delete(listings).execute())

const setRemainingDays = (listing, dayCount) => updateRow(listings, listing.id, { endsAt: addToNow(dayCount, 'days') })

const createListingEndingIn = async (dayCount) => {
  const listing = await createActiveListing()
  await setRemainingDays(listing, dayCount)
  return listing
}

describe('a listing past its end, with the job runner stopped', () => {
  let listing

  beforeEach(async () => {
    listing = await createListingEndingIn(-1)
  })

  it('has no ribbon in the gallery', async () => {
    expect((await findGalleryCar(listing.car)).listing).toBeNull()
  })

  it('is not for sale', async () => {
    expect(await fetchItems('/api/cars?forSale=true')).toEqual([])
  })

  it('is absent from the car detail', async () => {
    expect((await api.get(`/api/cars/${listing.carId}`)).body.listing).toBeNull()
  })

  it('reads as withdrawn to its owner', async () => {
    expect((await findOwnCar(listing.car)).listing.status).toBe('withdrawn')
  })

  it('cannot be renewed', async () => {
    expect((await postListingAction(listing, 'renew')).status).toBe(409)
  })

  it('does not block a new listing', async () => {
    expect((await postListing(listing.car, LISTING_INPUT)).status).toBe(201)
  })

  it('does not keep its car public', async () => {
    expect((await updateCar(listing.car, { isPublic: false })).status).toBe(200)
  })
})

describe('the expireListings job', () => {
  it.each([
    [-1, 'active', 'withdrawn'],
    [1, 'active', 'active'],
    [-1, 'sold', 'sold'],
    [-1, 'hidden', 'hidden'],
  ])('with %i days remaining, leaves a listing that was %s as %s', async (dayCount, status, expectedStatus) => {
    const listing = await createListingEndingIn(dayCount)
    await updateRow(listings, listing.id, { status })

    await runJob('expireListings')

    expect((await findRow(listings, listing.id)).status).toBe(expectedStatus)
  })
})

describe('the mailExpiryReminders job', () => {
  it('mails the end date only to a seller whose listing ends within seven days', async () => {
    const [listing] = await Promise.all([createListingEndingIn(6), createListingEndingIn(8)])
    const { endsAt } = await findRow(listings, listing.id)

    await runJob('mailExpiryReminders')

    expect(sentMail).toEqual([
      {
        to: listing.owner.email,
        subject: 'Your 1989 928 S4 listing ends soon',
        text: expect.stringContaining(formatUkDate(endsAt)),
      },
    ])
  })

  it('mails once over concurrent and repeated runs', async () => {
    await createListingEndingIn(6)

    await runConcurrently(2, () => runJob('mailExpiryReminders'))
    await runJob('mailExpiryReminders')

    expect(sentMail).toHaveLength(1)
  })

  it('mails again near the end of a renewed listing', async () => {
    const listing = await createListingEndingIn(6)
    await runJob('mailExpiryReminders')
    await postListingAction(listing, 'renew')
    await setRemainingDays(listing, 6)

    await runJob('mailExpiryReminders')

    expect(sentMail).toHaveLength(2)
  })

  it('continues past a failed delivery and retries only that one', async () => {
    await runConcurrently(2, () => createListingEndingIn(6))
    const sendMail = jest.fn().mockRejectedValueOnce(new Error('SMTP delivery failed'))
    await runJob('mailExpiryReminders', { mailGateway: { sendMail } })
    const [failedMessage] = sendMail.mock.calls[0]

    await runJob('mailExpiryReminders')

    expect(sentMail).toMatchObject([{ to: failedMessage.to }])
  })

  it.each([
    ['is sold', (listing) => postListingAction(listing, 'mark-sold')],
    ['is renewed', (listing) => postListingAction(listing, 'renew')],
    ['loses its seller', (listing) => deleteAccount(listing.owner)],
  ])('skips a listing that %s while an earlier reminder is being sent', async (_name, changeListing) => {
    const dueListings = await runConcurrently(2, () => createListingEndingIn(6))
    const sendMail = jest
      .fn()
      .mockImplementationOnce(({ to }) => changeListing(dueListings.find(({ owner }) => owner.email !== to)))

    await runJob('mailExpiryReminders', { mailGateway: { sendMail } })

    expect(sendMail).toHaveBeenCalledTimes(1)
  })
})
