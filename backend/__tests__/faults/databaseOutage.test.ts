import { runWithWritesBlocked, waitUntilBlocked } from '../support/database'
import { createCar, createDraftListing, createSubscriber, runConcurrently } from '../support/factories'
import { waitUntil } from '../support/waitUntil'
import { runCleanup } from './cleanup'
import { startDatabaseProxy } from './databaseProxy'
import { countNotifications, publishListing } from './requests'
import { startServerProcess } from './servers'

const CLIENT_COUNT = 16

/** Sends a read and a write from every client at once, and returns the distinct statuses. */
const sendLoad = async ({ api }, car) => {
  const responsePairs = await runConcurrently(CLIENT_COUNT, () =>
    Promise.all([api.get('/api/cars'), api.put(`/api/me/cars/${car.id}`).set(car.owner.authHeader).send(car.input)]),
  )
  return new Set(responsePairs.flat().map((response) => response.status))
}

afterEach(runCleanup)

describe('a server whose database connections are cut', () => {
  it('gives 503 under load, and recovers with no restart', async () => {
    const proxy = await startDatabaseProxy()
    const server = await startServerProcess({ DATABASE_URL: proxy.url })
    const car = await createCar()

    const [statusesDuringCut] = await runWithWritesBlocked('cars', () =>
      Promise.all([sendLoad(server, car), waitUntilBlocked(5).then(proxy.cutConnections)]),
    )
    const statusesDuringOutage = await sendLoad(server, car)
    proxy.clearFault()

    expect([...statusesDuringCut].filter((status) => status !== 200)).toEqual([503])
    expect(statusesDuringOutage).toEqual(new Set([503]))
    expect(await sendLoad(server, car)).toEqual(new Set([200]))
  })

  it('keeps running jobs after the cut interrupts one', async () => {
    const proxy = await startDatabaseProxy()
    const server = await startServerProcess({ DATABASE_URL: proxy.url })
    const subscriber = await createSubscriber()
    const [interruptedListing, laterListing] = await runConcurrently(2, createDraftListing)
    await runWithWritesBlocked('push_messages', async () => {
      await publishListing(server, interruptedListing).expect(200)
      await waitUntilBlocked(1)
      proxy.cutConnections()
      await server.waitForOutput(/Job result was not recorded/)
    })
    proxy.clearFault()

    await publishListing(server, laterListing).expect(200)

    expect(await waitUntil(() => countNotifications(subscriber, laterListing))).toBe(1)
    expect(await waitUntil(() => countNotifications(subscriber, interruptedListing))).toBe(1)
  })
})

describe('a server whose job queue queries stall', () => {
  it('runs jobs again when the database answers', async () => {
    const proxy = await startDatabaseProxy({ query_timeout: 1500 })
    // Each worker's first query for a job stalls.
    proxy.stallAtQuery('skip locked')
    const server = await startServerProcess({ DATABASE_URL: proxy.url })
    const subscriber = await createSubscriber()
    const listing = await createDraftListing()
    await server.waitForOutput(/(Database connection lost.*){3}/s)
    proxy.clearFault()

    // A request can still draw a connection that stalled before the fault was cleared.
    await waitUntil(async () => (await publishListing(server, listing)).status !== 503)

    expect(await waitUntil(() => countNotifications(subscriber, listing))).toBe(1)
  })
})
