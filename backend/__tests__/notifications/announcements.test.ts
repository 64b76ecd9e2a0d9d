import { createContext } from '../../src/context'
import { cars } from '../../src/models/Car'
import { events } from '../../src/models/Event'
import { profiles } from '../../src/models/Profile'
import { addToNow } from '../../src/utils/sqlTime'
import { runSql, updateRow, waitUntilBlocked } from '../support/database'
import { createActiveListing, createDraftListing, createEvent, createSubscriber } from '../support/factories'
import { runJob, runQueuedJobs } from '../support/jobs'
import {
  blockMember,
  deleteAccount,
  deleteCar,
  fetchPushMessages,
  postListingAction,
  updateProfile,
} from '../support/requests'
import { context } from '../support/testServer'

const PAST_EVENT_TIMES = { startsAt: addToNow(-2, 'days'), endsAt: addToNow(-1, 'days') }

let subscriber

beforeEach(async () => {
  await runSql('delete from events; delete from listings; delete from push_tokens')
  subscriber = await createSubscriber()
})

/** Runs a job and returns the tokens that it sent to, without the production gateway's own deduplication. */
const listNotifiedTokens = async (jobName) => {
  const sendMessage = jest.fn()
  await runJob(jobName, { pushGateway: { sendMessage } })
  return sendMessage.mock.calls.flatMap(([tokens]) => tokens)
}

describe('"New car for sale"', () => {
  it('reaches an opted-in member through the job that publishing enqueues', async () => {
    const listing = await createDraftListing()

    await postListingAction(listing, 'publish')
    await runQueuedJobs()

    expect(await fetchPushMessages(subscriber)).toEqual([
      {
        id: expect.any(String),
        title: 'New car for sale',
        body: '1989 928 S4, £25,000, Surrey',
        data: { carId: listing.carId, listingId: listing.id },
      },
    ])
  })

  it('never goes to the seller', async () => {
    await createActiveListing({ owner: await createSubscriber() })

    expect(await listNotifiedTokens('notifyNewListings')).toEqual([subscriber.pushToken])
  })

  it('is not sent for a draft', async () => {
    await createDraftListing()

    expect(await listNotifiedTokens('notifyNewListings')).toEqual([])
  })

  it.each(['publish', 'renew'])('is not repeated by a later %s request', async (action) => {
    const listing = await createActiveListing()
    await runQueuedJobs()

    await postListingAction(listing, action)

    expect(await listNotifiedTokens('notifyNewListings')).toEqual([])
  })

  describe.each([
    ['the member opts out', () => updateProfile(subscriber, { notifyListings: false })],
    ['the member blocks the seller', (listing) => blockMember(subscriber, listing.owner)],
    ['the listing is withdrawn', (listing) => postListingAction(listing, 'withdraw')],
    ['the car is hidden', (listing) => updateRow(cars, listing.carId, { hidden: true })],
    ['the car is deleted', (listing) => deleteCar(listing.car)],
    ['the seller is suspended', (listing) => updateRow(profiles, listing.owner.id, { suspendedAt: new Date() })],
    ['the seller deletes the account', (listing) => deleteAccount(listing.owner)],
  ])('after %s', (_name, changeState) => {
    it('is not sent', async () => {
      await changeState(await createActiveListing())

      expect(await listNotifiedTokens('notifyNewListings')).toEqual([])
    })

    it('is not delivered if it was waiting', async () => {
      const listing = await createActiveListing()
      await runQueuedJobs()

      await changeState(listing)

      expect(await fetchPushMessages(subscriber)).toEqual([])
    })
  })
})

describe('"New event"', () => {
  it('reaches an opted-in member with the UK date of the event', async () => {
    const event = await createEvent({ startsAt: new Date('2090-06-30T23:30Z'), endsAt: new Date('2090-07-02') })

    await runJob('notifyNewEvents')

    expect(await fetchPushMessages(subscriber)).toMatchObject([
      { title: 'New event', body: '1 July 2090: Spring meet, Weybridge', data: { eventId: event.id } },
    ])
  })

  it.each([
    ['a past event', (event) => updateRow(events, event.id, PAST_EVENT_TIMES)],
    ['a member who has not opted in', () => updateProfile(subscriber, { notifyEvents: false })],
  ])('is not sent for %s', async (_name, changeState) => {
    await changeState(await createEvent())

    expect(await listNotifiedTokens('notifyNewEvents')).toEqual([])
  })

  it('is not delivered once the event has ended', async () => {
    const event = await createEvent()
    await runJob('notifyNewEvents')

    await updateRow(events, event.id, PAST_EVENT_TIMES)

    expect(await fetchPushMessages(subscriber)).toEqual([])
  })
})

describe.each([
  ['notifyNewEvents', createEvent],
  ['notifyNewListings', createActiveListing],
])('the %s job', (jobName, createSubject) => {
  it('sends once when two servers run it at the same time', async () => {
    await createSubject()
    const secondContext = createContext(context.config, context.logger)
    // The first server to send stays in its transaction until the other is waiting for the same row.
    const pushGateway = { sendMessage: jest.fn(() => waitUntilBlocked(1)) }

    await Promise.all([runJob(jobName, { pushGateway }), runJob(jobName, { ...secondContext, pushGateway })])
    await secondContext.db.$client.end()

    expect(pushGateway.sendMessage.mock.calls).toEqual([[[subscriber.pushToken], expect.any(Object)]])
  })

  it('sends on its next run after the gateway fails', async () => {
    await createSubject()
    await runJob(jobName, { pushGateway: { sendMessage: () => Promise.reject(new Error('Gateway unavailable')) } })

    expect(await listNotifiedTokens(jobName)).toEqual([subscriber.pushToken])
  })

  it('delivers once when a run fails after sending and is retried', async () => {
    await createSubject()
    const sendMessage = async (tokens, message) => {
      await context.pushGateway.sendMessage(tokens, message)
      throw new Error('Connection terminated')
    }
    await runJob(jobName, { pushGateway: { sendMessage } })

    await runJob(jobName)

    expect(await fetchPushMessages(subscriber)).toHaveLength(1)
  })
})
